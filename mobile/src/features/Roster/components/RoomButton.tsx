import { getRoomNumber } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { useFormatters } from '../../../i18n/useFormatters';

import type { RoomPrompt } from './RoomSheet';

export function RoomButton({ party, hotel, onPress }: RoomPrompt & { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatLeftToRight } = useFormatters();
  const roomNumber = getRoomNumber(party.rooms, hotel.id);
  const label = roomNumber ? t('roster.room.number', { number: formatLeftToRight(roomNumber) }) : t('roster.room.set');

  return (
    <Button
      variant="outline"
      size="compact"
      icon={roomNumber ? undefined : 'add'}
      label={label}
      accessibilityLabel={`${label}, ${party.fullName}`}
      className="max-w-full grow"
      onPress={onPress}
    />
  );
}
