import type { MemberTour, TourStatus } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ButtonRow,
  Chip,
  ChipRow,
  EmptyState,
  QueryBoundary,
  ScreenList,
  TabScreen,
} from '../../../components';
import { useCurrentUser } from '../../../context/SessionContext';
import { useMemberToursQuery } from '../../Trip/hooks/tripQueries';
import { AgencySetupSteps } from '../components/AgencySetupSteps';
import { ManagedTourCard } from '../components/ManagedTourCard';

const STATUS_ORDER: TourStatus[] = ['active', 'published', 'closed', 'draft', 'finished'];

/** Omits the statuses without tours, and the tours that the user has joined as a pilgrim. */
function groupManagedTours(tours: MemberTour[]): { status: TourStatus; tours: MemberTour[] }[] {
  return STATUS_ORDER.map((status) => ({
    status,
    tours: tours.filter((tour) => tour.status === status && tour.membership.role !== 'pilgrim'),
  })).filter((group) => group.tours.length > 0);
}

export function ManageScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  const toursQuery = useMemberToursQuery();
  const [selectedStatus, setSelectedStatus] = useState<TourStatus | null>(null);
  const groups = groupManagedTours(toursQuery.data ?? []);
  const selectedGroup = groups.find(({ status }) => status === selectedStatus);

  const header = (
    <>
      {isAdmin && (
        <ButtonRow>
          <Button icon="add" label={t('manage.tour.add')} onPress={() => navigation.navigate('TourForm', {})} />
          <Button variant="outline" icon="people" label={t('team.title')} onPress={() => navigation.navigate('Team')} />
        </ButtonRow>
      )}
      {isAdmin && <AgencySetupSteps />}
      {groups.length > 1 && (
        <ChipRow>
          <Chip label={t('common.all')} isSelected={!selectedGroup} onPress={() => setSelectedStatus(null)} />
          {groups.map(({ status, tours }) => (
            <Chip
              key={status}
              label={`${t(`manage.status.${status}`)} ${tours.length}`}
              isSelected={status === selectedStatus}
              onPress={() => setSelectedStatus(status)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );

  return (
    <TabScreen title={t('manage.title')}>
      <QueryBoundary query={toursQuery}>
        {() => (
          <ScreenList
            data={selectedGroup?.tours ?? groups.flatMap(({ tours }) => tours)}
            keyExtractor={(tour) => tour.id}
            renderItem={({ item }) => <ManagedTourCard tour={item} />}
            onRefresh={toursQuery.refetch}
            header={header}
            emptyState={
              <EmptyState
                cover="makkahDawn"
                title={t('manage.empty.title')}
                message={isAdmin ? t('manage.empty.admin') : t('manage.empty.staff')}
              />
            }
          />
        )}
      </QueryBoundary>
    </TabScreen>
  );
}
