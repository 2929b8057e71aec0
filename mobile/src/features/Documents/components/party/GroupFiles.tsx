import type { Tour } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, QueryBoundary, Screen, ScreenScrollView } from '../../../../components';
import { useSharedFilesQuery } from '../../hooks/sharedFileQueries';

import { SavedFileSection } from './SavedFileSection';

/** Documents, for staff who may not review them. */
export function GroupFiles({ tour }: { tour: Tour }): ReactElement {
  const { t } = useTranslation();
  const query = useSharedFilesQuery(tour.id);

  return (
    <Screen title={t('documents.title')} subtitle={tour.title}>
      <QueryBoundary query={query}>
        {(sharedFiles) => (
          <ScreenScrollView onRefresh={query.refetch}>
            <Banner tone="neutral" icon="lock-closed" message={t('documents.noReviewRight')} />
            <SavedFileSection sharedFiles={sharedFiles} travellers={[]} />
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </Screen>
  );
}
