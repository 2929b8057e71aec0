import type { Announcement } from '@qafila/domain';
import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import { useSession } from '../../../context/SessionContext';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { hasAnnouncementReceipt, insertAnnouncementReceipt } from '../../../services/local/announcementReceiptStore';
import { RECEIPT_KIND } from '../../../services/receipts/receiptKind';
import { useVisibilityCheck } from '../components/Viewport';

const VISIBILITY_CHECK_INTERVAL_MS = 400;

/**
 * Returns a ref for the announcement's view. Once that view is visible, on the focused screen of an app in the
 * foreground, the receipt is stored and queued. It polls, because a layout change above the view moves it without
 * a scroll event.
 */
export function useAnnouncementReceipt({ id, tourId }: Announcement): RefObject<View | null> {
  const { database, outbox, reportUnexpectedError } = useSession();
  const isScreenVisible = useIsScreenVisible();
  const checkVisibility = useVisibilityCheck();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (!isScreenVisible || hasAnnouncementReceipt(database, id)) return;

    async function recordReceiptIfVisible(): Promise<void> {
      if (!(await checkVisibility(viewRef.current))) return;
      clearInterval(timer);
      // Queued first: an interruption between the two writes then repeats the receipt instead of losing it.
      outbox.enqueueRecord(RECEIPT_KIND, { id, tourId, payload: null });
      insertAnnouncementReceipt(database, { id, tourId });
    }

    const timer = setInterval(
      () => void recordReceiptIfVisible().catch(reportUnexpectedError),
      VISIBILITY_CHECK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [checkVisibility, database, id, isScreenVisible, outbox, reportUnexpectedError, tourId]);

  return viewRef;
}
