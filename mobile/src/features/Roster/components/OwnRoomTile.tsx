import { getRoomNumber, type Hotel } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon } from '../../../components';
import { useFormatters } from '../../../i18n/useFormatters';
import { useOwnRoomsQuery } from '../hooks/rosterQueries';

export function OwnRoomTile({ hotel }: { hotel: Hotel }): ReactElement | null {
  const { t } = useTranslation();
  const { formatLeftToRight } = useFormatters();
  const roomNumber = getRoomNumber(useOwnRoomsQuery(hotel.tourId).data ?? [], hotel.id);
  if (!roomNumber) return null;

  return (
    <View
      accessible
      className="flex-row flex-wrap items-center gap-x-2.5 rounded-input bg-primaryContainer px-4 py-2.5"
    >
      <Icon name="key" color="primary" />
      <AppText color="primary" weight="semibold" className="grow">
        {t('roster.room.own')}
      </AppText>
      <AppText variant="headline" color="primary" className="shrink">
        {formatLeftToRight(roomNumber)}
      </AppText>
    </View>
  );
}
