import { getCurrentHotel, getHolyCity, getTourClock, type HolyCity } from '@qafila/domain';

import type { Trip } from '../Trip/hooks/tripQueries';

/** Returns the city of the current hotel, or Makkah without one. */
export function getPrayerCity(trip: Trip | undefined, now: Date): HolyCity {
  const hotel = trip && getCurrentHotel(trip.content.hotels, getTourClock(trip.tour, now).date);
  return hotel ? getHolyCity(hotel) : 'makkah';
}
