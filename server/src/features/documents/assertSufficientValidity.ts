import { getRequiredExpiryDate, isExpiringTooSoon, type CalendarDate, type TourDates } from '@qafila/domain';

import { ConflictError } from '../../errors';

/** The error omits the value of `expiryDate`, which is document data. */
export function assertSufficientValidity(expiryDate: CalendarDate, tour: TourDates): void {
  if (isExpiringTooSoon(expiryDate, tour)) {
    throw new ConflictError(
      'DOCUMENT_EXPIRES_TOO_SOON',
      `expiryDate is before requiredExpiryDate=${getRequiredExpiryDate(tour)}`,
    );
  }
}
