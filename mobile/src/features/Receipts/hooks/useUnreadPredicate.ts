import type { Announcement } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useSession } from '../../../context/SessionContext';
import { readSeenAnnouncementIds } from '../../../services/local/announcementReceiptStore';

/** Returns a predicate for the "New" mark. An announcement keeps the mark until the user leaves the screen. */
export function useUnreadPredicate(): (announcement: Announcement) => boolean {
  const { database, userId } = useSession();
  const navigation = useNavigation();
  const [seenIds, setSeenIds] = useState(() => readSeenAnnouncementIds(database));

  useEffect(() => {
    let wasBlurred = false;
    const unsubscribeBlur = navigation.addListener('blur', () => (wasBlurred = true));
    const unsubscribeFocus = navigation.addListener('focus', () => {
      if (wasBlurred) setSeenIds(readSeenAnnouncementIds(database));
    });
    return () => {
      unsubscribeBlur();
      unsubscribeFocus();
    };
  }, [database, navigation]);

  return ({ id, authorId }) => authorId !== userId && !seenIds.has(id);
}
