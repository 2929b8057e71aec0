import { hasTourPermission } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Button,
  ListGroup,
  ListSkeleton,
  QueryBoundary,
  Screen,
  ScreenScrollView,
  SectionHeader,
  SkeletonBlock,
} from '../../../components';
import { useIsStackedLayout } from '../../../hooks/useIsStackedLayout';
import { useFormatters } from '../../../i18n/useFormatters';
import type { RouteProps } from '../../../navigation/types';
import { joinDetails } from '../../../utils/joinDetails';
import { HubDocumentsRow } from '../../Documents/components/staff/HubDocumentsRow';
import { useMemberTourQuery, useTripQuery } from '../../Trip/hooks/tripQueries';
import { HubAdminSection } from '../components/hub/HubAdminSection';
import { HubContentGroup } from '../components/hub/HubContentGroup';
import { HubStats } from '../components/hub/HubStats';
import { HubTravellerSection } from '../components/hub/HubTravellerSection';
import { JoinRequestsRow } from '../components/hub/JoinRequestsRow';
import { MissingStaffBanner } from '../components/hub/MissingStaffBanner';
import { TourStatusButton } from '../components/hub/TourStatusButton';
import { TourStatusBadge } from '../components/TourStatusBadge';

const skeleton = (
  <ListSkeleton>
    <SkeletonBlock className="h-24 rounded-hero" />
    <SkeletonBlock className="h-[54px] rounded-full" />
  </ListSkeleton>
);

export function TourHubScreen({ route, navigation }: RouteProps<'TourHub'>): ReactElement {
  const { tourId } = route.params;
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const headerTour = useMemberTourQuery(tourId).data;
  const tripQuery = useTripQuery(tourId);
  const isStacked = useIsStackedLayout();

  return (
    <Screen
      title={headerTour?.title ?? t('manage.title')}
      subtitle={
        headerTour && joinDetails(formatDateRange(headerTour.startDate, headerTour.endDate), headerTour.departureCity)
      }
      headerAction={headerTour && !isStacked && <TourStatusBadge status={headerTour.status} />}
    >
      <QueryBoundary query={tripQuery} skeleton={skeleton}>
        {({ tour, content }) => {
          const isDraft = tour.status === 'draft';
          const canManage = hasTourPermission(tour.membership, 'manageTour');
          return (
            <ScreenScrollView onRefresh={tripQuery.refetch}>
              {isStacked && (
                <View className="items-start">
                  <TourStatusBadge status={tour.status} />
                </View>
              )}
              <HubStats tour={tour} />
              {isDraft && <Banner tone="primary" message={t('manage.hub.draftHint')} />}
              {isDraft && canManage && <TourStatusButton tour={tour} action="publish" />}
              {canManage && <MissingStaffBanner tour={tour} content={content} />}
              {!isDraft && (
                <>
                  <Button
                    icon="megaphone"
                    label={t('manage.announcement.add')}
                    onPress={() => navigation.navigate('AnnouncementForm', { tourId })}
                  />
                  <SectionHeader title={t('manage.hub.needsYou')} />
                  <ListGroup>
                    <JoinRequestsRow tour={tour} />
                    {hasTourPermission(tour.membership, 'reviewDocuments') && <HubDocumentsRow tour={tour} />}
                  </ListGroup>
                  <HubTravellerSection tour={tour} />
                </>
              )}
              <SectionHeader title={t('manage.hub.tour')} />
              <HubContentGroup tour={tour} content={content} />
              {canManage && <HubAdminSection tour={tour} />}
            </ScreenScrollView>
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}
