import { expect, it } from 'vitest';

import { searchParties } from '../search';

const PARTIES = [
  {
    userId: 'omar',
    travellers: [{ fullName: 'Omar Şahin' }, { fullName: 'Işıl Kaya' }, { fullName: null }],
    rooms: [{ hotelId: 'makkah', roomNumber: '412' }],
  },
  { userId: 'ahmad', travellers: [{ fullName: 'أَحْمَد علي' }], rooms: [{ hotelId: 'madinah', roomNumber: '412' }] },
];

it.each([
  ['ignores diacritics', 'sahin', ['omar']],
  ['ignores case, padding and word order', ' ŞAHİN  omar ', ['omar']],
  ["matches a companion's name", 'isil', ['omar']],
  ['ignores Arabic vowel marks and hamza', 'احمد', ['ahmad']],
  ['matches the room number at the given hotel only', '٤١٢', ['omar']],
  ['does not combine the names of two travellers', 'omar kaya', []],
  ['returns every party for blank text', ' ', ['omar', 'ahmad']],
])('%s', (_title, searchText, expectedUserIds) => {
  expect(searchParties(PARTIES, searchText, 'makkah').map(({ userId }) => userId)).toEqual(expectedUserIds);
});
