import { getNextPrayer } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../../../components';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { joinDetails } from '../../../../utils/joinDetails';
import type { Trip } from '../../../Trip/hooks/tripQueries';
import { getPrayerCity } from '../../getPrayerCity';

export function PrayerTimesLink({ trip }: { trip?: Trip }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const city = getPrayerCity(trip, now);
  const { name, time } = getNextPrayer(city, now);

  return (
    <ListGroup>
      <ListRow
        icon="time"
        title={t('rituals.times.title')}
        subtitle={joinDetails(t(`rituals.times.city.${city}`), `${t(`rituals.times.name.${name}`)} ${time}`)}
        onPress={() => navigation.navigate('PrayerTimes', { city })}
      />
    </ListGroup>
  );
}
