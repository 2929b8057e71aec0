const { AndroidConfig, withAndroidColors, withAndroidColorsNight, withAndroidStyles } = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;
const COLOR_NAME = 'colorAccent';

function createColorMod(value) {
  return (config) => ({
    ...config,
    modResults: Colors.assignColorValue(config.modResults, { name: COLOR_NAME, value }),
  });
}

function addThemeItem(config) {
  const item = { add: true, parent: Styles.getAppThemeGroup(), name: COLOR_NAME, value: `@color/${COLOR_NAME}` };
  return { ...config, modResults: Styles.assignStylesValue(config.modResults, item) };
}

/** Sets the colour of Android's text cursor, selection handles and time dialog, which is teal by default. */
module.exports = function withAndroidAccentColor(config, { lightColor, darkColor }) {
  const lightConfig = withAndroidColors(config, createColorMod(lightColor));
  const darkConfig = withAndroidColorsNight(lightConfig, createColorMod(darkColor));
  return withAndroidStyles(darkConfig, addThemeItem);
};
