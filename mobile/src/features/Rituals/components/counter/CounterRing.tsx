import { TOTAL_LAP_COUNT } from '@qafila/domain';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../../../theme/ThemeProvider';

export const RING_SIZE = 268;

const STROKE_WIDTH = 16;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const SEGMENT_ANGLE = (2 * Math.PI) / TOTAL_LAP_COUNT;
const GAP_ANGLE = 0.2;

/** `angle` runs anticlockwise from the top, which is the direction of tawaf. */
function formatPoint(angle: number): string {
  return `${CENTER - RADIUS * Math.sin(angle)} ${CENTER - RADIUS * Math.cos(angle)}`;
}

const SEGMENT_PATHS = Array.from({ length: TOTAL_LAP_COUNT }, (_, index) => {
  const start = formatPoint(index * SEGMENT_ANGLE + GAP_ANGLE / 2);
  const end = formatPoint((index + 1) * SEGMENT_ANGLE - GAP_ANGLE / 2);
  return `M ${start} A ${RADIUS} ${RADIUS} 0 0 0 ${end}`;
});

export function CounterRing({ count }: { count: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={RING_SIZE} height={RING_SIZE}>
      {SEGMENT_PATHS.map((path, index) => (
        <Path
          key={path}
          d={path}
          fill="none"
          stroke={index < count ? colors.gold : colors.onHero}
          strokeOpacity={index < count ? 1 : 0.22}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}
