import type { Announcement } from '@qafila/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import { useObservable } from '../../../hooks/useObservable';
import {
  hasAnnouncementReceipt,
  insertAnnouncementReceipt,
  readSeenAnnouncementIds,
} from '../../../services/local/announcementReceiptStore';
import { RECEIPT_KIND } from '../../../services/receipts/receiptKind';
import { useVisibilityCheck } from '../../Receipts/components/Viewport';

const VISIBILITY_CHECK_INTERVAL_MS = 400;

/** Returns a predicate for the "New" mark. An announcement keeps the mark until the user leaves the screen. */
export function useUnreadPredicate(): (announcement: Announcement) => boolean {
  const { database, userId } = useSession();
  const navigation = useNavigation();
  const [seenIds, setSeenIds] = useState(() => readSeenAnnouncementIds(database));

  useEffect(() => {
    let hasLeftScreen = false;
    const unsubscribeBlur = navigation.addListener('blur', () => (hasLeftScreen = true));
    const unsubscribeFocus = navigation.addListener('focus', () => {
      if (hasLeftScreen) setSeenIds(readSeenAnnouncementIds(database));
    });
    return () => {
      unsubscribeBlur();
      unsubscribeFocus();
    };
  }, [database, navigation]);

  return ({ id, authorId }) => authorId !== userId && !seenIds.has(id);
}

/**
 * Returns a ref for the announcement's view. Once that view is visible, on the focused screen of an app in the
 * foreground, the receipt is stored and queued. It polls, because a layout change above the view moves it without
 * a scroll event.
 */
export function useAnnouncementReceipt({ id, tourId }: Announcement): RefObject<View | null> {
  const { database, outbox, reportUnexpectedError } = useSession();
  const isFocused = useIsFocused();
  const isInForeground = useObservable(useServices().isInForeground);
  const checkVisibility = useVisibilityCheck();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (!isFocused || !isInForeground || hasAnnouncementReceipt(database, id)) return;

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
  }, [checkVisibility, database, id, isFocused, isInForeground, outbox, reportUnexpectedError, tourId]);

  return viewRef;
}
