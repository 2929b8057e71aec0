import { getCoordinates, getHolyCity, getNightCount, type CalendarDate, type Hotel } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Badge, Button, ButtonRow, Card, Cover, type CoverName } from '../../../../components';
import { useExternalLinks } from '../../../../hooks/useExternalLinks';
import { useFormatters } from '../../../../i18n/useFormatters';
import { joinDetails } from '../../../../utils/joinDetails';

export function getHotelCover(hotel: Hotel): CoverName {
  return getHolyCity(hotel) === 'madinah' ? 'madinahDawn' : 'makkahDay';
}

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
  const { openDirections } = useExternalLinks();
  const isStaying = hotel.checkIn <= today && today < hotel.checkOut;
  const fullAddress = `${hotel.address}, ${hotel.city}`;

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
            {fullAddress}
          </AppText>
        </View>
        <View className="flex-row gap-2.5">
          <DateTile label={t('trip.hotel.checkIn')} date={hotel.checkIn} />
          <DateTile label={t('trip.hotel.checkOut')} date={hotel.checkOut} />
        </View>
        <ButtonRow>
          <Button
            size="compact"
            icon="navigate"
            label={t('common.directions')}
            onPress={() => openDirections(getCoordinates(hotel) ?? `${hotel.name}, ${fullAddress}`)}
          />
        </ButtonRow>
      </View>
    </Card>
  );
}
