import { hasTourPermission, REQUEST_STATUSES, type RequestStatus } from '@qafila/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Chip, ChipRow, EmptyState, QueryBoundary, Screen, ScreenList } from '../../../components';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { RouteProps } from '../../../navigation/types';
import { combineQueries } from '../../../utils/combineQueries';
import { SeatsCard } from '../../Tours/components/SeatsCard';
import { useMemberTourQuery } from '../../Trip/hooks/tripQueries';
import { ReasonSheet, type ReasonPrompt } from '../components/ReasonSheet';
import { ReceivedRequestCard } from '../components/ReceivedRequestCard';
import { useReceivedRequestsQuery } from '../hooks/requestQueries';

export function RequestsReviewScreen({ route }: RouteProps<'RequestsReview'>): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const tourQuery = useMemberTourQuery(route.params.tourId);
  const query = combineQueries(tourQuery, useReceivedRequestsQuery(route.params.tourId));
  const [selectedStatus, setSelectedStatus] = useState<RequestStatus>('pending');
  const [reasonPrompt, setReasonPrompt] = useState<ReasonPrompt | null>(null);

  return (
    <Screen title={t('requests.review.title')} subtitle={tourQuery.data?.title}>
      <QueryBoundary query={query}>
        {([tour, requests]) => (
          <ScreenList
            data={requests.filter(({ status }) => status === selectedStatus)}
            keyExtractor={(request) => request.id}
            renderItem={({ item }) => (
              <ReceivedRequestCard request={item} tour={tour} now={now} onPromptReason={setReasonPrompt} />
            )}
            onRefresh={query.refetch}
            header={
              <>
                <SeatsCard tour={tour} />
                {!hasTourPermission(tour.membership, 'decideRequests') && (
                  <Banner tone="neutral" message={t('requests.review.readOnly')} />
                )}
                <ChipRow>
                  {REQUEST_STATUSES.map((status) => (
                    <Chip
                      key={status}
                      label={`${t(`requests.status.${status}`)} ${requests.filter((request) => request.status === status).length}`}
                      isSelected={status === selectedStatus}
                      onPress={() => setSelectedStatus(status)}
                    />
                  ))}
                </ChipRow>
              </>
            }
            emptyState={
              <EmptyState
                icon="person-add"
                title={t('requests.review.empty.title')}
                message={t('requests.review.empty.message')}
              />
            }
          />
        )}
      </QueryBoundary>
      {reasonPrompt && <ReasonSheet prompt={reasonPrompt} onClose={() => setReasonPrompt(null)} />}
    </Screen>
  );
}
