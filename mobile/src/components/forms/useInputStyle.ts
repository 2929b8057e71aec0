import type { TextStyle } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../theme/tokens';
import { getTextDirection } from '../../utils/getTextDirection';
import { getTextScript } from '../../utils/getTextScript';

/** The font and direction follow `text` once it has a letter, and the interface until then. */
export function useInputStyle(text: string): TextStyle {
  const { colors, isRtl } = useTheme();
  const writingDirection = getTextDirection(text);
  const isTextRtl = writingDirection ? writingDirection === 'rtl' : isRtl;
  return {
    color: colors.text,
    fontFamily: FONT_FAMILIES[getTextScript(text) ?? (isRtl ? 'arabic' : 'latin')].regular,
    fontSize: TEXT_VARIANTS.item.fontSize,
    // Unlike Text, TextInput does not swap left and right in a right-to-left layout.
    textAlign: isTextRtl ? 'right' : 'left',
    writingDirection,
  };
}
