import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { createContext, useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useServices } from '../context/ServicesContext';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { useLocale } from '../i18n/useLocale';
import { useAppSelector } from '../store/hooks';

import { createPaperTheme, getColorVariables } from './libraryThemes';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './tokens';

interface Theme {
  colors: ThemeColors;
  isDark: boolean;
  isRtl: boolean;
}

const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeProvider');
}

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { setAppearance } = useServices();
  const appearance = useAppSelector((state) => state.settings.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const isRtl = useLocale() === 'ar';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;

  useEffect(() => setAppearance(appearance), [appearance, setAppearance]);

  const theme = useMemo(() => ({ colors, isDark, isRtl }), [colors, isDark, isRtl]);
  const paperTheme = useMemo(() => createPaperTheme(colors, isDark), [colors, isDark]);
  const colorVariables = useMemo(() => vars(getColorVariables(colors)), [colors]);

  return (
    <ThemeContext value={theme}>
      <View className="flex-1 bg-background" style={colorVariables}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </View>
    </ThemeContext>
  );
}
