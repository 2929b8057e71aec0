import { joinDetails } from '../joinDetails';

it('omits the empty parts', () => {
  expect(joinDetails('Makkah', null, false, '', '9 nights')).toBe('Makkah · 9 nights');
});

it('isolates an Arabic part, so that its number does not attach to the Latin part before it', () => {
  expect(joinDetails('Makkah', '9 ليالٍ')).toBe('Makkah · \u20689 ليالٍ\u2069');
});
