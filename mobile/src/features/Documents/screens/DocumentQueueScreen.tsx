import { DOCUMENT_STATUSES, type DocumentStatus, type IdentityDocument } from '@qafila/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Chip, ChipRow, EmptyState, ListRow, QueryBoundary, Screen, ScreenList } from '../../../components';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../i18n/useFormatters';
import type { RouteProps } from '../../../navigation/types';
import { combineQueries } from '../../../utils/combineQueries';
import { joinDetails } from '../../../utils/joinDetails';
import { useMemberTourQuery } from '../../Trip/hooks/tripQueries';
import { DOCUMENT_ICONS } from '../appearance';
import { useDocumentsQuery, useReadinessQuery } from '../hooks/documentQueries';
import { findTravellerName } from '../travellerText';

function filterByStatus(documents: IdentityDocument[], status: DocumentStatus): IdentityDocument[] {
  return documents.filter((document) => document.status === status);
}

export function DocumentQueueScreen({ route, navigation }: RouteProps<'DocumentQueue'>): ReactElement {
  const { tourId } = route.params;
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const now = useCurrentTime();
  const tour = useMemberTourQuery(tourId).data;
  const query = combineQueries(useReadinessQuery(tourId), useDocumentsQuery(tourId));
  const [selectedStatus, setSelectedStatus] = useState<DocumentStatus>('submitted');

  return (
    <Screen title={t('documents.review.title')} subtitle={tour?.title}>
      <QueryBoundary query={query}>
        {([travellers, documents]) => (
          <ScreenList
            // A FlashList that became empty behind the review screen renders no later row until it is remounted.
            key={documents.some(({ status }) => status === 'submitted') ? 'filled' : 'empty'}
            data={filterByStatus(documents, selectedStatus)}
            keyExtractor={(document) => document.id}
            renderItem={({ item: { travellerId, type, surname, submittedAt } }) => (
              <Card isPadded={false}>
                <ListRow
                  icon={DOCUMENT_ICONS[type]}
                  title={findTravellerName(t, travellers, travellerId) ?? surname}
                  subtitle={joinDetails(t(`documents.type.${type}`), formatTimeAgo(submittedAt, now))}
                  onPress={() => navigation.navigate('DocumentDetail', { tourId, travellerId, type })}
                />
              </Card>
            )}
            onRefresh={query.refetch}
            header={
              <ChipRow>
                {DOCUMENT_STATUSES.map((status) => (
                  <Chip
                    key={status}
                    label={`${t(`documents.state.${status}`)} ${filterByStatus(documents, status).length}`}
                    isSelected={status === selectedStatus}
                    onPress={() => setSelectedStatus(status)}
                  />
                ))}
              </ChipRow>
            }
            emptyState={
              <EmptyState
                icon="id-card"
                title={t(`documents.review.empty.${selectedStatus}`)}
                message={t('documents.review.empty.message')}
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
