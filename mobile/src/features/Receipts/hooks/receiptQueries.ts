import type { Announcement, ReceiptSummary } from '@qafila/domain';
import { useQuery } from '@tanstack/react-query';

import type { QueryState } from '../../../components';
import { useSession } from '../../../context/SessionContext';
import { fetchReceiptSummaries } from '../../../services/api/receipts';
import { PERSISTED_QUERY } from '../../../services/session/queryCache';
import { selectRecord } from '../../../utils/selectRecord';
import { tripKeys } from '../../Trip/hooks/tripQueries';

export const receiptKeys = {
  summaries: (tourId: string) => [...tripKeys.tour(tourId), 'receipts'],
};

/** All announcements of a tour share one request. */
export function useReceiptSummaryQuery({ id, tourId }: Announcement): QueryState<ReceiptSummary> {
  const { http } = useSession();
  const summariesQuery = useQuery({
    ...PERSISTED_QUERY,
    queryKey: receiptKeys.summaries(tourId),
    queryFn: () => fetchReceiptSummaries(http, tourId),
  });
  return selectRecord(summariesQuery, ({ announcementId }) => announcementId === id);
}
