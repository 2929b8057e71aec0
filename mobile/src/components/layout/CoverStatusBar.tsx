import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../theme/ThemeProvider';

/** Keeps the status bar readable on a screen whose cover and content scroll under it. */
export function CoverStatusBar(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <LinearGradient
        colors={[`${colors.heroEnd}E6`, `${colors.heroEnd}99`, `${colors.heroEnd}00`]}
        style={{ position: 'absolute', top: 0, width: '100%', height: insets.top * 1.3, pointerEvents: 'none' }}
      />
    </>
  );
}
