import { NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo, useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

import { SheetHost } from '../components/sheets/SheetHost';
import { createNavigationTheme } from '../theme/libraryThemes';
import { useTheme } from '../theme/ThemeProvider';

import { Stack } from './Stack';

/** Mounts `children` once navigation is ready. Sheets render here, so that they keep every surrounding context. */
export function NavigationRoot({ routes, children }: PropsWithChildren<{ routes: ReactNode }>): ReactElement {
  const { colors, isDark, isRtl } = useTheme();
  const theme = useMemo(() => createNavigationTheme(colors, isDark), [colors, isDark]);
  const [isReady, setIsReady] = useState(false);

  function handleReady(): void {
    setIsReady(true);
    hideSplashScreen();
  }

  return (
    <NavigationContainer
      theme={theme}
      direction={isRtl ? 'rtl' : 'ltr'}
      documentTitle={{ enabled: false }}
      onReady={handleReady}
    >
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>{routes}</Stack.Navigator>
        {isReady && children}
      </SheetHost>
    </NavigationContainer>
  );
}
