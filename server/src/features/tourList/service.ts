import { isCalendarDate, isUuid, type Page, type TourFilter, type TourSummary } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { createBatchLoader } from '../../db/batching';
import { InvalidInputError } from '../../errors';
import { getToday } from '../../getToday';
import { deriveTourFields } from '../tours/storedTour';

import { listPublishedTours, type TourCursor } from './queries';

const PAGE_SIZE = 20;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

type TourPageKey = Omit<TourFilter, 'cursor'> & { cursor: TourCursor | null };

function parseCursor(cursor: string): TourCursor {
  const [startDate = '', id = ''] = cursor.split('_');
  if (!isCalendarDate(startDate) || !isUuid(id)) throw new InvalidInputError({ cursor: { code: 'invalid' } });
  return { startDate, id };
}

function formatCursor({ startDate, id }: TourCursor): string {
  return `${startDate}_${id}`;
}

async function getTourPage(
  context: ServerContext,
  { month, departureCity, cursor }: TourPageKey,
): Promise<Page<TourSummary>> {
  const today = getToday(context);
  const after = cursor ?? { startDate: today, id: NIL_UUID };
  const rows = await listPublishedTours(context.pool, { today, month, departureCity, after, rowLimit: PAGE_SIZE + 1 });

  const items = rows.slice(0, PAGE_SIZE).map((row) => deriveTourFields(row, today));
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > PAGE_SIZE ? formatCursor(lastItem) : null };
}

/** A page does not depend on the caller, so concurrent requests with the same filter share one query. */
export function createTourPageLoader(context: ServerContext): (filter: TourFilter) => Promise<Page<TourSummary>> {
  const loadPage = createBatchLoader((keys: readonly TourPageKey[]) =>
    Promise.all(keys.map((key) => getTourPage(context, key))),
  );
  return async ({ cursor, ...filter }) => loadPage({ ...filter, cursor: cursor === null ? null : parseCursor(cursor) });
}
