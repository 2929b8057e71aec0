import { buildMemberTour, buildTourContent } from '../../../test-utils/factories';
import { getPrayerCity } from '../getPrayerCity';

const hotels = [
  { city: 'Mekke', lat: null, lng: null, checkIn: '2027-01-06', checkOut: '2027-01-13' },
  { city: 'Medine', lat: null, lng: null, checkIn: '2027-01-13', checkOut: '2027-01-17' },
];

it.each([
  ['2027-01-12', 'makkah'],
  ['2027-01-13', 'madinah'],
])('on %s follows the current hotel to %s', (date, expectedCity) => {
  const trip = { tour: buildMemberTour(), content: buildTourContent({ hotels }) };

  expect(getPrayerCity(trip, new Date(`${date}T15:00:00+03:00`))).toBe(expectedCity);
});

it('is Makkah without a tour', () => {
  expect(getPrayerCity(undefined, new Date())).toBe('makkah');
});
