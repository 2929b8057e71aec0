import type { ReactElement } from 'react';
import { Line, Svg } from 'react-native-svg';

import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/tokens';

/** Drawn with SVG, because iOS does not dash a border on a single side. */
export function DashedLine({ color = 'textMuted' }: { color?: ColorName }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={2}>
      <Line
        x1="0"
        y1="1"
        x2="100%"
        y2="1"
        stroke={colors[color]}
        strokeOpacity={0.25}
        strokeWidth={2}
        strokeDasharray="6 5"
      />
    </Svg>
  );
}
