import { expect, it } from 'vitest';

import { getCurrentHotel, getHolyCity } from '..';

const hotels = [
  { city: 'Makkah', checkIn: '2027-03-10', checkOut: '2027-03-17' },
  { city: 'Madinah', checkIn: '2027-03-17', checkOut: '2027-03-23' },
];

it.each([
  ['2027-03-08', 'Makkah'],
  ['2027-03-16', 'Makkah'],
  ['2027-03-17', 'Madinah'],
  ['2027-03-24', 'Madinah'],
])('selects on %s the hotel in %s', (today, expectedCity) => {
  expect(getCurrentHotel(hotels, today).city).toBe(expectedCity);
});

it.each(['Madinah', 'MEDİNE', 'Al-Madeenah', 'المدينة المنورة'])('recognises %s as Madinah', (city) => {
  expect(getHolyCity({ city, lat: null, lng: null })).toBe('madinah');
});
