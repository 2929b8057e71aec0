import { normalizeSearchText, type Coordinates } from '../input';

import type { Hotel } from './types';

export type HolyCity = 'makkah' | 'madinah';

/** Madinah, Medina, Medine, Al-Madeenah, المدينة */
const MADINAH_NAME_PATTERN = /m[ae]d(i|ee)n|مدين/;

/** Of the Kaaba and of the Prophet's Mosque. */
export const HOLY_CITY_COORDINATES: Record<HolyCity, Coordinates> = {
  makkah: { lat: 21.4225, lng: 39.8262 },
  madinah: { lat: 24.4672, lng: 39.6111 },
};

/** Returns Madinah for a hotel named or located there, and Makkah for any other, such as one in Jeddah. */
export function getHolyCity({ city, lat, lng }: Pick<Hotel, 'city' | 'lat' | 'lng'>): HolyCity {
  const { madinah } = HOLY_CITY_COORDINATES;
  const isNearMadinah = lat !== null && lng !== null && Math.hypot(lat - madinah.lat, lng - madinah.lng) < 1;
  return isNearMadinah || MADINAH_NAME_PATTERN.test(normalizeSearchText(city)) ? 'madinah' : 'makkah';
}
