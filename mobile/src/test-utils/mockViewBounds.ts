import { View } from 'react-native';

const WINDOW_WIDTH = 390;
const WINDOW_BOUNDS = { top: 0, height: 844 };

/** Jest has no layout. Each view measures as the whole window, unless `boundsByTestId` has its test id. */
export function mockViewBounds(boundsByTestId: Record<string, typeof WINDOW_BOUNDS> = {}): void {
  jest.mocked(View.prototype.measureInWindow).mockImplementation(function (onMeasured) {
    const { top, height } = boundsByTestId[this.props.testID] ?? WINDOW_BOUNDS;
    onMeasured(0, top, WINDOW_WIDTH, height);
  });
}
