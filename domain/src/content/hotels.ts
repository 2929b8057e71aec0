import { countDaysBetween, type CalendarDate } from '../dates';

import type { Hotel } from './types';

export function getNightCount(hotel: Pick<Hotel, 'checkIn' | 'checkOut'>): number {
  return countDaysBetween(hotel.checkIn, hotel.checkOut);
}

/**
 * Returns the hotel of the night that starts on `today`; failing that, the one left today, the next one,
 * or the last one. `hotels` is sorted by check-in date.
 */
export function getCurrentHotel(hotels: readonly Hotel[], today: CalendarDate): Hotel | undefined {
  return (
    hotels.find((hotel) => hotel.checkIn <= today && today < hotel.checkOut) ??
    hotels.find((hotel) => today <= hotel.checkOut) ??
    hotels.at(-1)
  );
}
