import type { Announcement } from '@qafila/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import { useObservable } from '../../../hooks/useObservable';
import { insertAnnouncementReceipt, readSeenAnnouncementIds } from '../../../services/local/announcementReceiptStore';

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

/** Records `visibleAnnouncements` as seen while their screen is focused and the app is in the foreground. */
export function useAnnouncementReceipts(visibleAnnouncements: Announcement[]): void {
  const { database } = useSession();
  const isFocused = useIsFocused();
  const isInForeground = useObservable(useServices().isInForeground);

  useEffect(() => {
    if (!isFocused || !isInForeground) return;
    for (const announcement of visibleAnnouncements) insertAnnouncementReceipt(database, announcement);
  }, [database, isFocused, isInForeground, visibleAnnouncements]);
}
