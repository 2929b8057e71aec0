import { useWindowDimensions } from 'react-native';

/** In points at 100% text. A 360-point screen falls below it at 120% text, and a 390-point one at 130%. */
const MIN_TWO_COLUMN_WIDTH = 310;

/** True when the text is so large for the screen that parts of a row have to go below each other. */
export function useIsStackedLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
