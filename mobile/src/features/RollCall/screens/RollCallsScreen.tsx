import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, QueryBoundary, Screen, ScreenList } from '../../../components';
import type { RouteProps } from '../../../navigation/types';
import type { RollCall } from '../../../services/local/rollCallStore';
import { EmptyRoster } from '../../Roster/components/EmptyRoster';
import { useRosterQuery } from '../../Roster/hooks/rosterQueries';
import { useMemberTourQuery } from '../../Trip/hooks/tripQueries';
import { RollCallRow } from '../components/RollCallRow';
import { StartRollCallSheet } from '../components/StartRollCallSheet';
import { useRollCalls } from '../hooks/useRollCalls';

export function RollCallsScreen({ route, navigation }: RouteProps<'RollCalls'>): ReactElement {
  const { tourId, isStarting = false } = route.params;
  const { t } = useTranslation();
  const tour = useMemberTourQuery(tourId).data;
  const rosterQuery = useRosterQuery(tourId);
  const results = useRollCalls(tourId);
  const [isSheetOpen, setIsSheetOpen] = useState(isStarting);
  const hasTravellers = Boolean(rosterQuery.data?.length);

  const openRollCall = (rollCall: RollCall): void => navigation.navigate('RollCall', { rollCall });

  return (
    <Screen
      title={t('rollCall.title')}
      subtitle={tour?.title}
      footer={hasTravellers && <Button icon="add" label={t('rollCall.start')} onPress={() => setIsSheetOpen(true)} />}
    >
      <QueryBoundary query={rosterQuery}>
        {(parties) =>
          hasTravellers ? (
            <ScreenList
              data={results}
              keyExtractor={({ rollCall }) => rollCall.id}
              emptyState={
                <EmptyState icon="checkmark-done" title={t('rollCall.empty')} message={t('rollCall.emptyHint')} />
              }
              renderItem={({ item }) => (
                <RollCallRow {...item} parties={parties} onPress={() => openRollCall(item.rollCall)} />
              )}
            />
          ) : (
            <EmptyRoster tourId={tourId} />
          )
        }
      </QueryBoundary>
      {isSheetOpen && hasTravellers && (
        <StartRollCallSheet tourId={tourId} onStarted={openRollCall} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}
