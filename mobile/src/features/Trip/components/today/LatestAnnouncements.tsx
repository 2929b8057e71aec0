import { DAY_MS } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadPredicate } from '../../../Receipts/hooks/useUnreadPredicate';
import { AnnouncementCard } from '../AnnouncementCard';
import type { SectionProps } from '../SectionProps';

/** More cards or lines would push the next programme item off the screen. Staff also have a row of shortcuts. */
const PILGRIM_LIMITS = { cardCount: 2, lineCount: 4 };
const STAFF_LIMITS = { cardCount: 1, lineCount: 2 };

/** The newest announcement, followed by an unread one from the last 24 hours. */
export function LatestAnnouncements({ tour, content: { announcements }, now }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUnread = useUnreadPredicate();
  const limits = tour.membership.role === 'pilgrim' ? PILGRIM_LIMITS : STAFF_LIMITS;
  const shownAnnouncements = announcements
    .filter(
      (announcement, index) =>
        index === 0 || (isUnread(announcement) && now.getTime() - Date.parse(announcement.createdAt) < DAY_MS),
    )
    .slice(0, limits.cardCount);

  function getActionLabel(): string {
    const hiddenUnreadCount = announcements.filter(isUnread).length - shownAnnouncements.filter(isUnread).length;
    if (hiddenUnreadCount > 0) return t('trip.announcements.moreUnread', { total: hiddenUnreadCount });
    if (announcements.length > 1) return t('common.allCount', { total: announcements.length });
    return t('nextStep.openAnnouncement');
  }

  const openAllAction = {
    label: getActionLabel(),
    onPress: () => navigation.navigate('Announcements', { tourId: tour.id }),
  };

  return (
    <>
      {shownAnnouncements.map((announcement) => (
        <AnnouncementCard
          key={announcement.id}
          announcement={announcement}
          membership={tour.membership}
          now={now}
          isUnread={isUnread(announcement)}
          maxLineCount={limits.lineCount}
          action={openAllAction}
        />
      ))}
    </>
  );
}
