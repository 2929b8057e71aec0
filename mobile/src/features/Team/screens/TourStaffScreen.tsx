import { hasTourPermission } from '@qafila/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListGroup, ListRow, QueryBoundary, Screen, ScreenScrollView } from '../../../components';
import type { RouteProps } from '../../../navigation/types';
import { joinDetails } from '../../../utils/joinDetails';
import { MissingPhoneBanner } from '../../Account/components/MissingPhoneBanner';
import { useTripQuery } from '../../Trip/hooks/tripQueries';
import { AssignmentSheet, type AssignmentPrompt } from '../components/AssignmentSheet';
import { InviteButton } from '../components/InviteButton';
import { UnassignedMembers } from '../components/UnassignedMembers';

export function TourStaffScreen({ route }: RouteProps<'TourStaff'>): ReactElement {
  const { tourId } = route.params;
  const { t } = useTranslation();
  const tripQuery = useTripQuery(tourId);
  const [prompt, setPrompt] = useState<AssignmentPrompt | null>(null);

  return (
    <Screen title={t('trip.section.staff')} subtitle={tripQuery.data?.tour.title}>
      <QueryBoundary query={tripQuery}>
        {({ tour, content }) => {
          const canAssign = hasTourPermission(tour.membership, 'manageTour');
          return (
            <ScreenScrollView onRefresh={tripQuery.refetch}>
              <ListGroup>
                {content.staff.length === 0 && (
                  <ListRow
                    icon="people"
                    tone="neutral"
                    title={t('trip.staff.empty')}
                    subtitle={t('team.staff.emptyHint')}
                  />
                )}
                {content.staff.map((staff) => (
                  <ListRow
                    key={staff.userId}
                    leading={<Avatar name={staff.fullName} />}
                    title={staff.fullName}
                    subtitle={joinDetails(
                      t(`common.role.${staff.staffRole}`),
                      staff.canReviewDocs && t('team.staff.reviewsDocuments'),
                    )}
                    onPress={canAssign ? () => setPrompt({ staff, isAssigned: true }) : undefined}
                  />
                ))}
              </ListGroup>
              {canAssign && (
                <>
                  <UnassignedMembers
                    assignedStaff={content.staff}
                    onSelect={(staff) => setPrompt({ staff, isAssigned: false })}
                  />
                  <MissingPhoneBanner />
                  <InviteButton variant="outline" />
                </>
              )}
            </ScreenScrollView>
          );
        }}
      </QueryBoundary>
      {prompt && <AssignmentSheet {...prompt} tourId={tourId} onClose={() => setPrompt(null)} />}
    </Screen>
  );
}
