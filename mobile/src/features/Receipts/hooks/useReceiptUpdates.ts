import type { ReceiptSummary } from '@qafila/domain';
import { useQueryClient } from '@tanstack/react-query';

import { useServerEvent } from '../../../hooks/useServerEvent';
import { refreshQueries } from '../../../services/session/refreshQueries';
import { applyReceipt } from '../receiptSummary';

import { receiptKeys } from './receiptQueries';

/** Applies each receipt to the cache, because a refetch would cost one request per pilgrim and announcement. */
export function useReceiptUpdates(): void {
  const queryClient = useQueryClient();

  useServerEvent('announcement:seen', (receipt) => {
    const queryKey = receiptKeys.summaries(receipt.tourId);
    const state = queryClient.getQueryState<ReceiptSummary[]>(queryKey);

    if (state?.data && state.fetchStatus === 'idle' && !state.isInvalidated) {
      const summaries = state.data.map((summary) => applyReceipt(summary, receipt));
      queryClient.setQueryData(queryKey, summaries);
    } else {
      // A response in flight may be older than the receipt, and setQueryData would mark invalidated data as fresh.
      void refreshQueries(queryClient, [queryKey]);
    }
  });
}
