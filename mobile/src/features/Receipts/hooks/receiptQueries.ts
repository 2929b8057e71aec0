import type { Announcement, ReceiptSummary } from '@qafila/domain';
import { useQuery, type QueryKey } from '@tanstack/react-query';

import type { QueryState } from '../../../components';
import { useSession } from '../../../context/SessionContext';
import { useServerEvent } from '../../../hooks/useServerEvent';
import { fetchReceiptSummaries } from '../../../services/api/receipts';
import { PERSISTED_QUERY } from '../../../services/session/queryCache';
import { selectRecord } from '../../../utils/selectRecord';
import { tripKeys } from '../../Trip/hooks/tripQueries';
import { applyReceipt } from '../receiptSummary';

function getReceiptsKey(tourId: string): QueryKey {
  return [...tripKeys.tour(tourId), 'receipts'];
}

/** All announcements of a tour share one request. */
export function useReceiptSummaryQuery({ id, tourId }: Announcement): QueryState<ReceiptSummary> {
  const { http } = useSession();
  const summariesQuery = useQuery({
    ...PERSISTED_QUERY,
    queryKey: getReceiptsKey(tourId),
    queryFn: () => fetchReceiptSummaries(http, tourId),
  });
  return selectRecord(summariesQuery, ({ announcementId }) => announcementId === id);
}

/** Applies each receipt to the cache, because a refetch would cost one request per pilgrim and announcement. */
export function useReceiptUpdates(): void {
  const { queryClient } = useSession();

  useServerEvent('announcement:seen', (receipt) => {
    const queryKey = getReceiptsKey(receipt.tourId);
    const state = queryClient.getQueryState<ReceiptSummary[]>(queryKey);

    if (state?.data && state.fetchStatus === 'idle' && !state.isInvalidated) {
      const summaries = state.data.map((summary) => applyReceipt(summary, receipt));
      queryClient.setQueryData(queryKey, summaries);
    } else {
      // A response in flight may be older than the receipt, and setQueryData would mark invalidated data as fresh.
      void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
    }
  });
}
