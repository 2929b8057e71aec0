import type { Announcement } from '@qafila/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScreenList } from '../../../components';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { RouteProps } from '../../../navigation/types';
import { AnnouncementCard } from '../components/AnnouncementCard';
import { TripScreen } from '../components/TripScreen';
import { useAnnouncementReceipts, useUnreadPredicate } from '../hooks/useAnnouncementReceipts';

export function AnnouncementsScreen({ route, navigation }: RouteProps<'Announcements'>): ReactElement {
  const { tourId } = route.params;
  const { t } = useTranslation();
  const now = useCurrentTime();
  const isUnread = useUnreadPredicate();
  const [visibleAnnouncements, setVisibleAnnouncements] = useState<Announcement[]>([]);
  useAnnouncementReceipts(visibleAnnouncements);

  const openForm = (announcement?: Announcement): void =>
    navigation.navigate('AnnouncementForm', { tourId, announcement });

  return (
    <TripScreen
      tourId={tourId}
      title={t('trip.announcements.title')}
      addAction={{ label: t('manage.announcement.add'), onPress: openForm }}
    >
      {({ content, canEdit, refetch }) => (
        <ScreenList
          data={content.announcements}
          keyExtractor={(announcement) => announcement.id}
          onRefresh={refetch}
          onViewableItemsChanged={({ viewableItems }) => setVisibleAnnouncements(viewableItems.map(({ item }) => item))}
          emptyState={
            <EmptyState
              icon="megaphone"
              title={t('trip.announcements.empty')}
              message={t('trip.announcements.emptyHint')}
            />
          }
          renderItem={({ item }) => (
            <AnnouncementCard
              announcement={item}
              now={now}
              isUnread={isUnread(item)}
              action={canEdit ? { label: t('common.edit'), onPress: () => openForm(item) } : undefined}
            />
          )}
        />
      )}
    </TripScreen>
  );
}
