import type { TransportLeg } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListGroup, ScreenList } from '../../../components';
import type { RouteProps } from '../../../navigation/types';
import { LegRow } from '../../Trip/components/transport/LegRow';
import { TripScreen } from '../../Trip/components/TripScreen';

export function LegListScreen({ route, navigation }: RouteProps<'LegList'>): ReactElement {
  const { tourId } = route.params;
  const { t } = useTranslation();
  const openForm = (leg?: TransportLeg): void => navigation.navigate('LegForm', { tourId, leg });

  return (
    <TripScreen
      tourId={tourId}
      title={t('manage.leg.title')}
      addAction={{ label: t('manage.leg.add'), onPress: openForm }}
    >
      {({ content, refetch }) => (
        <ScreenList
          data={content.legs}
          keyExtractor={(leg) => leg.id}
          renderItem={({ item }) => (
            <ListGroup>
              <LegRow leg={item} onPress={() => openForm(item)} />
            </ListGroup>
          )}
          onRefresh={refetch}
          emptyState={
            <EmptyState icon="airplane" title={t('trip.transport.empty')} message={t('manage.leg.emptyHint')} />
          }
        />
      )}
    </TripScreen>
  );
}
