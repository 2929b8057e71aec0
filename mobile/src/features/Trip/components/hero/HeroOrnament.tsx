import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { useTheme } from '../../../../theme/ThemeProvider';

/** The logo's seven-segment ring, as a watermark in the hero's corner. */
export function HeroOrnament(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="absolute -end-12 -top-24">
      <Svg width={200} height={200}>
        <Circle
          cx={100}
          cy={100}
          r={89}
          fill="none"
          stroke={colors.onHero}
          strokeOpacity={0.08}
          strokeWidth={18}
          strokeLinecap="round"
          strokeDasharray="50 30"
        />
      </Svg>
    </View>
  );
}
