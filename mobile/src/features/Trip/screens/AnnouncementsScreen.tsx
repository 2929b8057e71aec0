import type { Announcement } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScreenList } from '../../../components';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { RouteProps } from '../../../navigation/types';
import { Viewport } from '../../Receipts/components/Viewport';
import { useUnreadPredicate } from '../../Receipts/hooks/useUnreadPredicate';
import { AnnouncementCard } from '../components/AnnouncementCard';
import { TripScreen } from '../components/TripScreen';

export function AnnouncementsScreen({ route, navigation }: RouteProps<'Announcements'>): ReactElement {
  const { tourId } = route.params;
  const { t } = useTranslation();
  const now = useCurrentTime();
  const isUnread = useUnreadPredicate();

  const openForm = (announcement?: Announcement): void =>
    navigation.navigate('AnnouncementForm', { tourId, announcement });

  return (
    <TripScreen
      tourId={tourId}
      title={t('trip.announcements.title')}
      addAction={{ label: t('manage.announcement.add'), onPress: openForm }}
    >
      {({ tour, content, canEdit, refetch }) => (
        <Viewport>
          <ScreenList
            data={content.announcements}
            keyExtractor={(announcement) => announcement.id}
            onRefresh={refetch}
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
                membership={tour.membership}
                now={now}
                isUnread={isUnread(item)}
                action={canEdit ? { label: t('common.edit'), onPress: () => openForm(item) } : undefined}
              />
            )}
          />
        </Viewport>
      )}
    </TripScreen>
  );
}
