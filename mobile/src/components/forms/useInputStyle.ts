import type { TextStyle } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { TEXT_VARIANTS } from '../../theme/tokens';

export function useInputStyle(): TextStyle {
  const { colors, fontFamilies, isRtl } = useTheme();
  return {
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: TEXT_VARIANTS.item.fontSize,
    // Unlike Text, TextInput does not swap left and right in a right-to-left layout.
    textAlign: isRtl ? 'right' : 'left',
  };
}
