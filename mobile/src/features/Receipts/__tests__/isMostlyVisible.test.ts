import { isMostlyVisible } from '../isMostlyVisible';

const VIEWPORT = { top: 100, bottom: 700 };

it.each([
  ['inside the viewport', true, { top: 300, bottom: 400 }],
  ['half inside the viewport', true, { top: 650, bottom: 750 }],
  ['taller than the viewport and filling it', true, { top: 0, bottom: 3000 }],
  ['showing only its top edge', false, { top: 690, bottom: 790 }],
  ['scrolled behind the header', false, { top: 0, bottom: 100 }],
  ['not laid out yet', false, { top: 300, bottom: 300 }],
])('for a view that is %s, returns %s', (_description, expectedResult, view) => {
  expect(isMostlyVisible(view, VIEWPORT)).toBe(expectedResult);
});
