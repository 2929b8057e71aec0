import { BUTTON_VARIANTS } from '../../components/buttonVariants';
import { DARK_COLORS, LIGHT_COLORS } from '../tokens';
import { TONES } from '../tones';

const MIN_CONTRAST_RATIO = 4.5;

function getChannels(hex) {
  return [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16) / 255);
}

/** As defined by WCAG 2. */
function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor, backgroundColor, whiteOverlayOpacity = 0) {
  const backgroundChannels = getChannels(backgroundColor).map((value) => value + (1 - value) * whiteOverlayOpacity);
  const luminances = [getChannels(textColor), backgroundChannels].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme has a contrast of 4.5:1', (_, colors) => {
  it.each([
    ['onHero', 'heroStart'],
    ['onHero', 'heroEnd'],
    ['onHeroAccent', 'heroStart'],
    ['onHeroAccent', 'heroEnd'],
    ['heroAlert', 'onHero'],
  ])('for %s on %s', (textName, backgroundName) => {
    expect(getContrastRatio(colors[textName], colors[backgroundName])).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it('for a translucent button on the lighter end of the hero', () => {
    const { color, className } = BUTTON_VARIANTS.onHero;
    const opacity = Number(/bg-onHero\/(\d+)/.exec(className)?.[1]) / 100;

    expect(getContrastRatio(colors[color], colors.heroStart, opacity)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it.each(Object.entries(TONES))('for the %s tone', (_, { color, className }) => {
    const backgroundColor = colors[className.replace('bg-', '')];

    expect(getContrastRatio(colors[color], backgroundColor)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
