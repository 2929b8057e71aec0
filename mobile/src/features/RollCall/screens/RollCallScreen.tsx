import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListSkeleton, QueryBoundary, Screen, SkeletonBlock } from '../../../components';
import { useConfirm } from '../../../context/ConfirmContext';
import { useFormatters } from '../../../i18n/useFormatters';
import type { RouteProps } from '../../../navigation/types';
import { useRosterQuery } from '../../Roster/hooks/rosterQueries';
import { AttendanceList } from '../components/AttendanceList';
import { formatStartTime } from '../formatStartTime';
import { useDeleteRollCallMutation } from '../hooks/rollCallMutations';

const skeleton = (
  <ListSkeleton>
    <SkeletonBlock className="h-28 rounded-hero" />
  </ListSkeleton>
);

/** It has no connection banner, because nothing on it needs a connection. */
export function RollCallScreen({ route, navigation }: RouteProps<'RollCall'>): ReactElement {
  const { rollCall } = route.params;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const requestConfirmation = useConfirm();
  const rosterQuery = useRosterQuery(rollCall.tourId);
  const deleteMutation = useDeleteRollCallMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('rollCall.deleteTitle'),
      message: t('rollCall.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(rollCall.id, () => navigation.goBack());
  }

  return (
    <Screen
      title={rollCall.title}
      subtitle={formatStartTime(formatters, rollCall)}
      banner={null}
      headerAction={<IconButton icon="trash-outline" label={t('rollCall.delete')} onPress={confirmDeletion} />}
    >
      <QueryBoundary query={rosterQuery} skeleton={skeleton}>
        {(parties) => <AttendanceList rollCall={rollCall} parties={parties} />}
      </QueryBoundary>
    </Screen>
  );
}
