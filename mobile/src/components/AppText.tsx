import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import {
  ARABIC_MIN_LINE_HEIGHT_RATIO,
  FONT_FAMILIES,
  TEXT_VARIANTS,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../theme/tokens';

/** React Native swaps `left` and `right` in a right-to-left layout, so they act as start and end. */
const TEXT_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' } as const;
const MIRRORED_TEXT_ALIGNMENTS = { start: 'right', center: 'center', end: 'left' } as const;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: keyof typeof TEXT_ALIGNMENTS;
  /** The text's own direction, where it can differ from the interface's. It also selects the font. */
  direction?: 'ltr' | 'rtl';
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight = TEXT_VARIANTS[variant].weight,
  align = 'start',
  direction,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, isRtl } = useTheme();
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const isTextRtl = direction ? direction === 'rtl' : isRtl;
  const scriptLineHeight = isTextRtl ? Math.max(lineHeight, fontSize * ARABIC_MIN_LINE_HEIGHT_RATIO) : lineHeight;

  return (
    <Text
      {...textProps}
      style={[
        {
          color: colors[color],
          fontFamily: FONT_FAMILIES[isTextRtl ? 'arabic' : 'latin'][weight],
          fontSize,
          // A fixed line height does not shrink with the font, so iOS may find no size that fits and use the smallest.
          lineHeight: textProps.adjustsFontSizeToFit ? undefined : scriptLineHeight,
          textAlign: (isTextRtl === isRtl ? TEXT_ALIGNMENTS : MIRRORED_TEXT_ALIGNMENTS)[align],
          writingDirection: direction,
        },
        style,
      ]}
    />
  );
}
