import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, ListGroup, ListRow, ListSkeleton, type QueryState } from '../../../../components';
import { hasErrorCode } from '../../../../services/api/ApiError';
import type { Trip } from '../../../Trip/hooks/tripQueries';

import { PrayerGroup } from './PrayerGroup';

const MAX_ROW_COUNT = 3;

/** The first prayers of a tour. Its states are compact, because it shares the screen with the counter. */
export function PrayerPreview({ tripQuery }: { tripQuery: QueryState<Trip> }): ReactElement {
  const { t } = useTranslation();
  const rituals = tripQuery.data?.content.rituals;

  if (rituals?.length) return <PrayerGroup rituals={rituals.slice(0, MAX_ROW_COUNT)} />;
  if (rituals) {
    return (
      <ListGroup>
        <ListRow icon="book" tone="neutral" title={t('trip.noPrayers')} subtitle={t('trip.notAddedYet')} />
      </ListGroup>
    );
  }
  if (hasErrorCode(tripQuery.error, 'OFFLINE')) {
    return <Banner tone="neutral" icon="cloud-offline" message={t('common.notSaved.message')} />;
  }
  if (tripQuery.error) {
    const retryAction = { label: t('common.retry'), onPress: () => void tripQuery.refetch() };
    return <Banner tone="error" message={t('common.loadFailed')} action={retryAction} />;
  }
  return (
    <View className="-mx-5 min-h-44">
      <ListSkeleton rowCount={2} />
    </View>
  );
}
