import { getFirstName } from '../names';

it.each([
  ['Aisha Demir', 'Aisha'],
  ['Sukarno', 'Sukarno'],
  ['Abdul Rahman Saleh', 'Abdul Rahman'],
  ['عبد الله الغامدي', 'عبد الله'],
  ['أبو بكر سالم', 'أبو بكر'],
  ['نور الدين زنكي', 'نور الدين'],
])('reads the first name of %s as %s', (fullName, expectedName) => {
  expect(getFirstName(fullName)).toBe(expectedName);
});
