import type { Announcement, ReceiptSummary } from '@qafila/domain';
import { useQuery, type QueryKey } from '@tanstack/react-query';

import type { QueryState } from '../../../components';
import { useSession } from '../../../context/SessionContext';
import { useServerEvent } from '../../../hooks/useServerEvent';
import { ApiError } from '../../../services/api/ApiError';
import { fetchReceiptSummaries } from '../../../services/api/receipts';
import { PERSISTED_QUERY } from '../../../services/session/queryCache';
import { tripKeys } from '../../Trip/hooks/tripQueries';
import { applyReceipt } from '../receiptSummary';

function getReceiptsKey(tourId: string): QueryKey {
  return [...tripKeys.tour(tourId), 'receipts'];
}

/** All announcements of a tour share one request. */
export function useReceiptSummaryQuery({ id, tourId }: Announcement): QueryState<ReceiptSummary> {
  const { http } = useSession();
  const {
    data: summaries,
    error,
    isFetching,
    refetch,
  } = useQuery({
    ...PERSISTED_QUERY,
    queryKey: getReceiptsKey(tourId),
    queryFn: () => fetchReceiptSummaries(http, tourId),
  });
  const summary = summaries?.find(({ announcementId }) => announcementId === id);
  if (summary || isFetching || error) return { data: summary, error, refetch };

  const message = `announcementId=${id} is not in tourId=${tourId}`;
  return { data: undefined, error: new ApiError({ code: 'NOT_FOUND', message }), refetch };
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
