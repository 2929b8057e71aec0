import type { Tour, Traveller } from '@qafila/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary, Screen, ScreenScrollView, SectionHeader } from '../../../../components';
import { combineQueries } from '../../../../utils/combineQueries';
import { useDocumentsQuery, useReadinessQuery } from '../../hooks/documentQueries';
import { useSharedFilesQuery } from '../../hooks/sharedFileQueries';

import { CompanionNameSheet } from './CompanionNameSheet';
import { SavedFileSection } from './SavedFileSection';
import { ScanButton } from './ScanButton';
import { TravellerCard } from './TravellerCard';

/** Renders from the persisted states and files. The documents add their number and reason when they have loaded. */
export function PartyDocuments({ tour }: { tour: Tour }): ReactElement {
  const { t } = useTranslation();
  const readinessQuery = useReadinessQuery(tour.id);
  const query = combineQueries(readinessQuery, useSharedFilesQuery(tour.id));
  const documentsQuery = useDocumentsQuery(tour.id);
  const [renamedCompanion, setRenamedCompanion] = useState<Traveller | null>(null);

  return (
    <Screen
      title={t('documents.title')}
      subtitle={tour.title}
      footer={readinessQuery.data && <ScanButton tourId={tour.id} travellers={readinessQuery.data} />}
    >
      <QueryBoundary query={query}>
        {([travellers, sharedFiles]) => (
          <ScreenScrollView onRefresh={() => Promise.all([query.refetch(), documentsQuery.refetch()])}>
            <SectionHeader title={t('documents.identitySection')} />
            {travellers.map((traveller) => (
              <TravellerCard
                key={traveller.id}
                traveller={traveller}
                documents={documentsQuery.data?.filter(({ travellerId }) => travellerId === traveller.id) ?? []}
                onRename={() => setRenamedCompanion(traveller)}
              />
            ))}
            <SavedFileSection sharedFiles={sharedFiles} travellers={travellers} />
          </ScreenScrollView>
        )}
      </QueryBoundary>
      {renamedCompanion && (
        <CompanionNameSheet companion={renamedCompanion} onClose={() => setRenamedCompanion(null)} />
      )}
    </Screen>
  );
}
