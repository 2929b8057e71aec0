import { getNightCount, type CalendarDate, type Hotel } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Badge, Card, Cover } from '../../../../components';
import { useFormatters } from '../../../../i18n/useFormatters';
import { joinDetails } from '../../../../utils/joinDetails';
import { OwnRoomTile } from '../../../Roster/components/OwnRoomTile';
import { formatHotelAddress } from '../../formatHotelAddress';

import { getHotelCover } from './getHotelCover';
import { HotelButtons } from './HotelButtons';

function DateTile({ label, date }: { label: string; date: CalendarDate }): ReactElement {
  const { formatWeekdayDate } = useFormatters();
  return (
    <View className="flex-1 rounded-input bg-surfaceVariant px-4 py-3">
      <AppText variant="secondary" color="textMuted">
        {label}
      </AppText>
      <AppText variant="item">{formatWeekdayDate(date)}</AppText>
    </View>
  );
}

export function HotelCard({ hotel, today }: { hotel: Hotel; today: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const isStaying = hotel.checkIn <= today && today < hotel.checkOut;

  return (
    <Card isPadded={false}>
      <Cover name={getHotelCover(hotel)} className="min-h-32 items-start p-3">
        <Badge
          tone={isStaying ? 'success' : 'primary'}
          label={joinDetails(
            isStaying && t('trip.hotel.stayingNow'),
            t('common.nightCount', { count: getNightCount(hotel) }),
          )}
        />
      </Cover>
      <View className="gap-3 p-4">
        <View>
          <AppText variant="heading">{hotel.name}</AppText>
          <AppText color="textMuted" selectable>
            {formatHotelAddress(hotel)}
          </AppText>
        </View>
        <OwnRoomTile hotel={hotel} />
        <View className="flex-row gap-2.5">
          <DateTile label={t('trip.hotel.checkIn')} date={hotel.checkIn} />
          <DateTile label={t('trip.hotel.checkOut')} date={hotel.checkOut} />
        </View>
        <HotelButtons hotel={hotel} />
      </View>
    </Card>
  );
}
