import { DAY_MS } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadPredicate } from '../../../Receipts/hooks/useUnreadPredicate';
import { AnnouncementCard } from '../AnnouncementCard';
import type { SectionProps } from '../SectionProps';

/** More cards or lines would push the next programme item off the screen. */
const MAX_CARD_COUNT = 2;
const MAX_BODY_LINE_COUNT = 4;

/** The newest announcement, followed by an unread one from the last 24 hours. */
export function LatestAnnouncements({ tour, content: { announcements }, now }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUnread = useUnreadPredicate();
  const shownAnnouncements = announcements
    .filter(
      (announcement, index) =>
        index === 0 || (isUnread(announcement) && now.getTime() - Date.parse(announcement.createdAt) < DAY_MS),
    )
    .slice(0, MAX_CARD_COUNT);

  const openAllAction = {
    label: t('common.allCount', { total: announcements.length }),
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
          maxLineCount={MAX_BODY_LINE_COUNT}
          action={openAllAction}
        />
      ))}
    </>
  );
}
