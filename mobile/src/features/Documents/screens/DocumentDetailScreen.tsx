import { getRequiredExpiryDate, hasTourPermission, isExpiringTooSoon, type IdentityDocument } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, IconButton, Screen, ScreenScrollView } from '../../../components';
import { useFormatters } from '../../../i18n/useFormatters';
import type { RouteProps } from '../../../navigation/types';
import { combineQueries } from '../../../utils/combineQueries';
import { joinDetails } from '../../../utils/joinDetails';
import { selectRecord } from '../../../utils/selectRecord';
import { useMemberTourQuery } from '../../Trip/hooks/tripQueries';
import { DocumentFieldsCard } from '../components/DocumentFieldsCard';
import { PendingScreen } from '../components/PendingScreen';
import { ReviewActions } from '../components/staff/ReviewActions';
import { RemoteFileViewer } from '../components/viewer/FileViewer';
import { useDocumentsQuery, useReadinessQuery } from '../hooks/documentQueries';
import { findTravellerName } from '../travellerText';

/** Continues after `document`, and then from the start of the queue. */
function findNextDocument(queue: IdentityDocument[], document: IdentityDocument): IdentityDocument | undefined {
  return queue[queue.indexOf(document) + 1] ?? queue.find(({ id }) => id !== document.id);
}

export function DocumentDetailScreen({ route, navigation }: RouteProps<'DocumentDetail'>): ReactElement {
  const { tourId, travellerId, type } = route.params;
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const { data: travellers = [] } = useReadinessQuery(tourId);
  const documentsQuery = useDocumentsQuery(tourId);
  const documentQuery = selectRecord(documentsQuery, (item) => item.travellerId === travellerId && item.type === type);
  const query = combineQueries(useMemberTourQuery(tourId), documentQuery);
  const typeName = t(`documents.type.${type}`);
  const title = findTravellerName(t, travellers, travellerId) ?? typeName;
  if (!query.data) return <PendingScreen title={title} query={query} />;

  const [tour, document] = query.data;
  const canReview = hasTourPermission(tour.membership, 'reviewDocuments') && document.status !== 'rejected';
  const queue = documentsQuery.data?.filter(({ status }) => status === 'submitted') ?? [];
  const isInQueue = canReview && document.status === 'submitted';

  function openNextDocument(): void {
    const nextDocument = isInQueue ? findNextDocument(queue, document) : undefined;
    if (nextDocument) navigation.setParams({ travellerId: nextDocument.travellerId, type: nextDocument.type });
    else if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={title}
      subtitle={joinDetails(typeName, isInQueue && t('documents.review.count', { total: queue.length }))}
      headerAction={
        <IconButton
          icon="expand"
          label={t('documents.viewer.fullScreen')}
          onPress={() => navigation.navigate('DocumentPhoto', { imageKey: document.imageKey, title })}
        />
      }
      footer={canReview && <ReviewActions key={document.id} document={document} onReviewed={openNextDocument} />}
    >
      <View className="mx-5 mb-3.5 h-[44%] overflow-hidden rounded-card bg-surfaceVariant">
        <RemoteFileViewer fileKey={document.imageKey} mime="image/jpeg" label={typeName} />
      </View>
      <ScreenScrollView>
        {isExpiringTooSoon(document.expiryDate, tour) && (
          <Banner
            tone="error"
            message={t('documents.form.renew', { date: formatFullDate(getRequiredExpiryDate(tour)) })}
          />
        )}
        {document.reviewNote ? <Banner tone="error" message={document.reviewNote} /> : null}
        <DocumentFieldsCard document={document} />
      </ScreenScrollView>
    </Screen>
  );
}
