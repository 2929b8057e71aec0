import { configure } from '@testing-library/react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/dist/test';

import { mockViewBounds } from './mockViewBounds';

configure({ asyncUtilTimeout: 20_000 });
setupAllComponents();

beforeEach(() => {
  registerCSS(process.env.QAFILA_TEST_CSS, { inlineRem: 16, debugCompiled: false });
  mockViewBounds();
  // Updates arrive from real sockets and timers, outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
