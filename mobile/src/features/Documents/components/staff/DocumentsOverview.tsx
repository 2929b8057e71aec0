import { isReadyToTravel, TRAVEL_REQUIREMENTS, type Tour } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Card,
  ListGroup,
  ListRow,
  ListSkeleton,
  QueryBoundary,
  Screen,
  ScreenScrollView,
  SectionHeader,
  SkeletonBlock,
} from '../../../../components';
import { HubStatRow } from '../../../Manage/components/hub/HubStatRow';
import { useReadinessQuery } from '../../hooks/documentQueries';
import { useManifestExport } from '../../hooks/useManifestExport';

import { RequirementStat } from './RequirementStat';
import { ReviewSummaryRow } from './ReviewSummaryRow';

const skeleton = (
  <ListSkeleton rowCount={3}>
    <SkeletonBlock className="h-24 rounded-hero" />
  </ListSkeleton>
);

/** Documents, for a reviewer. */
export function DocumentsOverview({ tour }: { tour: Tour }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const readinessQuery = useReadinessQuery(tour.id);
  const exportMutation = useManifestExport(tour);
  const params = { tourId: tour.id };

  return (
    <Screen title={t('documents.title')} subtitle={tour.title}>
      <QueryBoundary query={readinessQuery} skeleton={skeleton}>
        {(travellers) => (
          <ScreenScrollView onRefresh={readinessQuery.refetch}>
            <HubStatRow>
              {TRAVEL_REQUIREMENTS.map((requirement) => (
                <RequirementStat key={requirement} travellers={travellers} requirement={requirement} />
              ))}
            </HubStatRow>
            <Button
              icon="cloud-upload"
              label={t('documents.share.title')}
              onPress={() => navigation.navigate('SharedFileForm', params)}
            />
            <ListGroup>
              <ReviewSummaryRow
                title={t('documents.review.title')}
                travellers={travellers}
                onPress={() => navigation.navigate('DocumentQueue', params)}
              />
              <ListRow
                icon="checkmark-done"
                title={t('documents.readiness.title')}
                subtitle={t('documents.readiness.summary', {
                  ready: travellers.filter(isReadyToTravel).length,
                  total: travellers.length,
                })}
                onPress={() => navigation.navigate('Readiness', params)}
              />
              <ListRow
                icon="folder"
                title={t('documents.files.title')}
                subtitle={t('documents.files.hint')}
                onPress={() => navigation.navigate('SharedFiles', params)}
              />
            </ListGroup>
            <SectionHeader title={t('documents.manifest.title')} />
            <Card>
              <AppText color="textMuted">{t('documents.manifest.hint')}</AppText>
              <Button
                variant="tonal"
                size="compact"
                icon="share-outline"
                label={t('documents.manifest.export')}
                isLoading={exportMutation.isPending}
                onPress={exportMutation.mutate}
              />
            </Card>
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </Screen>
  );
}
