import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../../../../theme/ThemeProvider';

const CORNERS_PATH =
  'M1 15V6a5 5 0 0 1 5-5h9M116 1h9a5 5 0 0 1 5 5v9M130 79v9a5 5 0 0 1-5 5h-9M15 93H6a5 5 0 0 1-5-5v-9';

/** Outlines a passport's data page, 125 by 88 mm, and its machine-readable zone. */
export function GuideFrame(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="absolute inset-0 p-5" style={{ pointerEvents: 'none' }}>
      <Svg width="100%" height="100%" viewBox="0 0 131 94" fill="none">
        <Path d={CORNERS_PATH} stroke={colors.onHero} strokeWidth={1.6} strokeLinecap="round" />
        <Rect
          x={5.5}
          y={69.5}
          width={120}
          height={19}
          rx={2.5}
          stroke={colors.gold}
          strokeWidth={0.9}
          strokeDasharray="3 2"
        />
      </Svg>
    </View>
  );
}
