import { normalizeSearchText } from '../input';
import type { Hotel } from './types';

export type HolyCity = 'makkah' | 'madinah';

/** Madinah, Medina, Medine, Al-Madeenah, المدينة */
const MADINAH_NAME_PATTERN = /m[ae]d(i|ee)n|مدين/;
const MADINAH_COORDINATES = { lat: 24.47, lng: 39.61 };

/** Returns Madinah for a hotel named or located there, and Makkah for any other, such as one in Jeddah. */
export function getHolyCity({ city, lat, lng }: Pick<Hotel, 'city' | 'lat' | 'lng'>): HolyCity {
  const isNearMadinah =
    lat !== null && lng !== null && Math.hypot(lat - MADINAH_COORDINATES.lat, lng - MADINAH_COORDINATES.lng) < 1;
  return isNearMadinah || MADINAH_NAME_PATTERN.test(normalizeSearchText(city)) ? 'madinah' : 'makkah';
}
