import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import {
  ARABIC_MIN_LINE_HEIGHT_RATIO,
  FONT_FAMILIES,
  MAX_TITLE_FONT_SCALE,
  TEXT_VARIANTS,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../theme/tokens';
import { getTextDirection } from '../utils/getTextDirection';
import { getTextScript } from '../utils/getTextScript';

/** React Native swaps `left` and `right` in a right-to-left layout, so they act as start and end. */
const TEXT_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' } as const;
const MIRRORED_TEXT_ALIGNMENTS = { start: 'right', center: 'center', end: 'left' } as const;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: keyof typeof TEXT_ALIGNMENTS;
  /** Aligns the text by its own direction instead of the interface's. `auto` is for paragraphs that users type. */
  direction?: 'ltr' | 'rtl' | 'auto';
}

/** The font follows the script of the text, which can differ from the interface's. */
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
  const text = typeof textProps.children === 'string' ? textProps.children : '';
  const writingDirection = direction === 'auto' ? getTextDirection(text) : direction;
  const isTextRtl = writingDirection ? writingDirection === 'rtl' : isRtl;
  const script = getTextScript(text) ?? (isTextRtl ? 'arabic' : 'latin');
  const scriptLineHeight =
    script === 'arabic' ? Math.max(lineHeight, fontSize * ARABIC_MIN_LINE_HEIGHT_RATIO) : lineHeight;

  return (
    <Text
      maxFontSizeMultiplier={fontSize >= TEXT_VARIANTS.title.fontSize ? MAX_TITLE_FONT_SCALE : undefined}
      {...textProps}
      style={[
        {
          color: colors[color],
          fontFamily: FONT_FAMILIES[script][weight],
          fontSize,
          // A fixed line height does not shrink with the font, so iOS may find no size that fits and use the smallest.
          lineHeight: textProps.adjustsFontSizeToFit ? undefined : scriptLineHeight,
          textAlign: (isTextRtl === isRtl ? TEXT_ALIGNMENTS : MIRRORED_TEXT_ALIGNMENTS)[align],
          writingDirection,
        },
        style,
      ]}
    />
  );
}
