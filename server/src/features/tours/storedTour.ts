import {
  getAvailableSeatCount,
  getTourStatus,
  type CalendarDate,
  type StoredTourStatus,
  type TourSummary,
} from '@qafila/domain';

type DerivedFields = Pick<TourSummary, 'status' | 'availableSeatCount'>;

/** A tour row, before deriveTourFields. */
export type Stored<TourType extends TourSummary> = Omit<TourType, keyof DerivedFields> & { status: StoredTourStatus };

export const TOUR_SUMMARY_COLUMNS = `tours.id, tours.title, tours.start_date AS "startDate", tours.end_date AS "endDate",
  tours.departure_city AS "departureCity", tours.quota, tours.approved_count AS "approvedCount",
  tours.price_text AS "priceText", tours.status`;

/** Requires a join with `agencies`. */
export const TOUR_COLUMNS = `${TOUR_SUMMARY_COLUMNS}, tours.description, tours.agency_id AS "agencyId",
  agencies.name AS "agencyName", agencies.contact_phone AS "agencyPhone"`;

export function deriveTourFields<Row extends Stored<TourSummary>>(
  row: Row,
  today: CalendarDate,
): Omit<Row, 'status'> & DerivedFields {
  return { ...row, status: getTourStatus(row, today), availableSeatCount: getAvailableSeatCount(row) };
}
