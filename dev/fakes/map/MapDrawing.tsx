import { HOLY_CITY_COORDINATES, type Coordinates } from '@qafila/domain';
import { useTheme } from '@qafila/mobile/src/theme/ThemeProvider';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { Offset } from './projection';

const PALETTES = {
  light: { ground: '#EDF0EE', hill: '#E1E9E0', road: '#FFFFFF', mosque: '#E7DECA', court: '#FBF7EC', kaaba: '#1B1F2A' },
  dark: { ground: '#111927', hill: '#13232A', road: '#263143', mosque: '#3A3629', court: '#57503A', kaaba: '#0C111D' },
};

/* Invented shapes, in metres from the mosque. */
const MAIN_ROADS =
  'M-30 -318L-160 -1100-120 -2600M-220 -232L-900 -850-2200 -1400M245 -206L800 -660 1700 -2000' +
  'M0 320V1100L-200 2600M210 242L700 860 2100 1700M-205 246L-760 850-2300 1300';
const SIDE_ROADS =
  'M-320 0H-1400M320 20L1400 90M-520 -505L-620 0-470 535M-85 -650L250 -760 560 -465 640 40 480 580' +
  'M-470 535L0 700 480 580M250 -760L420 -1340M-520 -505L-85 -650';
const HILLS =
  'M385 -190Q470 -300 530 -250T570 -60Q520 -10 430 -40T385 -190Z' +
  'M-330 500Q-230 370-110 400T-70 600Q-200 600-330 500Z' +
  'M-400 -480Q-280 -570-160 -560T-140 -400Q-250 -340-400 -480Z';

interface MapDrawingProps {
  /** Points per metre. */
  scale: number;
  /** Returns the offset from the view's top left corner. */
  getViewOffset: (coordinates: Coordinates) => Offset;
}

/** A schematic of the two mosques at their real coordinates. */
export function MapDrawing({ scale, getViewOffset }: MapDrawingProps): ReactElement {
  const { isDark, colors } = useTheme();
  const palette = PALETTES[isDark ? 'dark' : 'light'];

  function getTransform(coordinates: Coordinates): string {
    const { x, y } = getViewOffset(coordinates);
    return `translate(${x} ${y}) scale(${scale})`;
  }

  const surroundings = (
    <>
      <Path d={HILLS} fill={palette.hill} />
      <G fill="none" stroke={palette.road} strokeLinecap="round" strokeLinejoin="round">
        <Path d={SIDE_ROADS} strokeWidth={11} />
        <Path d={MAIN_ROADS} strokeWidth={30} />
        <Circle r={320} strokeWidth={30} />
        <Circle r={1400} strokeWidth={40} />
      </G>
    </>
  );

  return (
    <Svg width="100%" height="100%">
      <Rect width="100%" height="100%" fill={palette.ground} />
      <G transform={getTransform(HOLY_CITY_COORDINATES.makkah)}>
        {surroundings}
        <Circle r={190} fill={palette.mosque} />
        <Circle r={90} fill={palette.court} />
        <Path d="M-6 -22L22 -6 6 22-22 6Z" fill={palette.kaaba} />
      </G>
      <G transform={getTransform(HOLY_CITY_COORDINATES.madinah)}>
        {surroundings}
        <Rect x={-210} y={-150} width={420} height={300} rx={30} fill={palette.mosque} />
        <Rect x={-50} y={-50} width={100} height={110} rx={12} fill={palette.court} />
        <Circle cx={30} cy={105} r={18} fill={colors.success} />
      </G>
    </Svg>
  );
}
