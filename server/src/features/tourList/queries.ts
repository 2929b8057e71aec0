import { normalizeSearchText, type CalendarDate, type TourFilterOptions, type TourSummary } from '@qafila/domain';

import { queryRow, queryRows, type DatabaseClient } from '../../db/query';
import { TOUR_SUMMARY_COLUMNS, type Stored } from '../tours/storedTour';

/** Selects the rows for which getTourStatus returns 'published' on the date $1. */
const IS_LISTED = `status = 'published' AND start_date > $1 AND approved_count < quota`;

export type TourCursor = Pick<TourSummary, 'startDate' | 'id'>;

interface TourListOptions {
  today: CalendarDate;
  month: string | null;
  departureCity: string | null;
  after: TourCursor;
  rowLimit: number;
}

/** `month` matches the month of departure. */
export function listPublishedTours(
  client: DatabaseClient,
  { today, month, departureCity, after, rowLimit }: TourListOptions,
): Promise<Stored<TourSummary>[]> {
  return queryRows(
    client,
    `SELECT ${TOUR_SUMMARY_COLUMNS} FROM tours
     WHERE ${IS_LISTED} AND (start_date, id) > ($2, $3)
       AND ($4::text IS NULL OR to_char(start_date, 'YYYY-MM') = $4)
       AND ($5::text IS NULL OR departure_city_key = $5)
     ORDER BY start_date, id
     LIMIT $6`,
    [today, after.startDate, after.id, month, departureCity && normalizeSearchText(departureCity), rowLimit],
  );
}

/** Names each city by one of its spellings, preferably one in title case. */
export function getTourFilterOptions(client: DatabaseClient, today: CalendarDate): Promise<TourFilterOptions> {
  return queryRow(
    client,
    `SELECT
       ARRAY(SELECT DISTINCT to_char(start_date, 'YYYY-MM') FROM tours WHERE ${IS_LISTED} ORDER BY 1) AS months,
       ARRAY(
         SELECT DISTINCT ON (departure_city_key) departure_city FROM tours WHERE ${IS_LISTED}
         ORDER BY departure_city_key, departure_city = initcap(departure_city) DESC, departure_city
       ) AS "departureCities"`,
    [today],
  );
}
