import { HOLY_CITY_COORDINATES } from '@qafila/domain';

import { getGroupRegion } from '../mapRegions';

const hotel = { city: 'Makkah', lat: 21.4, lng: 39.82 };

it('fits the hotel together with a person near it', () => {
  const region = getGroupRegion([{ lat: 21.42, lng: 39.82 }], hotel);

  expect(region.lat).toBeCloseTo(21.41);
  expect(region.latSpan).toBeGreaterThan(0.02);
});

it('leaves out the hotel while the group is at home', () => {
  expect(getGroupRegion([{ lat: 41, lng: 29 }], hotel)).toMatchObject({ lat: 41, lng: 29 });
});

it('shows the hotel’s city when nothing has coordinates', () => {
  expect(getGroupRegion([], { city: 'Medine', lat: null, lng: null })).toMatchObject(HOLY_CITY_COORDINATES.madinah);
});
