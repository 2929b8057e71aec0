import {
  countDaysBetween,
  parseOffsetDateTime,
  type CalendarDate,
  type ProgrammeItem,
  type TourContent,
  type TransportLeg,
} from '@qafila/domain';
import type { TFunction } from 'i18next';

import { joinDetails } from '../../utils/joinDetails';

function createDepartureItem(t: TFunction, startDate: CalendarDate, leg: TransportLeg): ProgrammeItem {
  const { date, time } = parseOffsetDateTime(leg.departAt);
  return {
    id: leg.id,
    tourId: leg.tourId,
    day: countDaysBetween(startDate, date) + 1,
    time,
    title: t('trip.transport.route', { from: leg.from, to: leg.to }),
    place: joinDetails(t(`manage.leg.kind.${leg.kind}`), leg.number || leg.carrier),
    lat: null,
    lng: null,
  };
}

/** Returns `programme` with an item for each departure, in time order. An item at the same time replaces a departure. */
export function mergeDepartures(
  t: TFunction,
  startDate: CalendarDate,
  { programme, legs }: Pick<TourContent, 'programme' | 'legs'>,
): ProgrammeItem[] {
  const departures = legs
    .map((leg) => createDepartureItem(t, startDate, leg))
    .filter((departure) => !programme.some(({ day, time }) => day === departure.day && time === departure.time));
  return [...programme, ...departures].sort(
    (first, second) => first.day - second.day || first.time.localeCompare(second.time),
  );
}
