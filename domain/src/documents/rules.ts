import { addCalendarDays, type CalendarDate } from '../dates';
import { IMAGE_MIME_TYPES, type FileMimeType } from '../files';
import type { TourDates } from '../tours';

import type { DocumentStatus, ReviewedStatus } from './types';

export const SHARED_FILE_MIME_TYPES: readonly FileMimeType[] = ['application/pdf', ...IMAGE_MIME_TYPES];

/** A document must stay valid for this many days after the tour's last day. */
export const REQUIRED_VALIDITY_DAY_COUNT = 180;

/** Identity documents and personal files are deleted this many days after the tour's last day. */
export const DOCUMENT_RETENTION_DAY_COUNT = 90;

export function getRequiredExpiryDate({ endDate }: Pick<TourDates, 'endDate'>): CalendarDate {
  return addCalendarDays(endDate, REQUIRED_VALIDITY_DAY_COUNT);
}

export function isExpiringTooSoon(expiryDate: CalendarDate, tour: Pick<TourDates, 'endDate'>): boolean {
  return expiryDate < getRequiredExpiryDate(tour);
}

/** An approved document can still be rejected, which is how a mistake is corrected. */
export function canReviewDocument(currentStatus: DocumentStatus, nextStatus: ReviewedStatus): boolean {
  return currentStatus === 'submitted' || (currentStatus === 'approved' && nextStatus === 'rejected');
}
