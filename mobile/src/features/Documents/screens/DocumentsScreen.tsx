import { hasTourPermission } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components';
import type { RouteProps } from '../../../navigation/types';
import { NoTourState } from '../../Trip/components/NoTourState';
import { useMemberTourQuery } from '../../Trip/hooks/tripQueries';
import { useTourSelection } from '../../Trip/hooks/useTourSelection';
import { GroupFiles } from '../components/party/GroupFiles';
import { PartyDocuments } from '../components/party/PartyDocuments';
import { PendingScreen } from '../components/PendingScreen';
import { DocumentsOverview } from '../components/staff/DocumentsOverview';

function TourDocuments({ tourId }: { tourId: string }): ReactElement {
  const { t } = useTranslation();
  const tourQuery = useMemberTourQuery(tourId);
  const tour = tourQuery.data;

  if (!tour) return <PendingScreen title={t('documents.title')} query={tourQuery} />;
  if (hasTourPermission(tour.membership, 'reviewDocuments')) return <DocumentsOverview tour={tour} />;
  return tour.membership.role === 'pilgrim' ? <PartyDocuments tour={tour} /> : <GroupFiles tour={tour} />;
}

export function DocumentsScreen({ route }: RouteProps<'Documents'>): ReactElement {
  const { t } = useTranslation();
  const { currentTour } = useTourSelection();
  const tourId = route.params?.tourId ?? currentTour?.id;

  if (tourId) return <TourDocuments tourId={tourId} />;
  return (
    <Screen title={t('documents.title')}>
      <NoTourState icon="id-card" title={t('documents.noTour.title')} message={t('documents.noTour.message')} />
    </Screen>
  );
}
