import type { Hotel, RosterParty } from '@qafila/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Avatar, CallButton, Card, Icon, IconButton, Quote } from '../../../components';
import { useTabNavigation } from '../../../navigation/useTabNavigation';
import { ChatButton } from '../../Chat/components/ChatButton';
import { getTravellerName } from '../../Documents/travellerText';
import { formatContactStatus } from '../rosterText';

import { RoomButton } from './RoomButton';
import type { RoomPrompt } from './RoomSheet';

interface PartyCardProps {
  tourId: string;
  party: RosterParty;
  /** The hotel whose room is shown. */
  hotel: Hotel | undefined;
  /** Undefined when the account holder has no position. */
  pingAgeText: string | undefined;
  onEditRoom: (prompt: RoomPrompt) => void;
}

export const PartyCard = memo(function PartyCard({
  tourId,
  party,
  hotel,
  pingAgeText,
  onEditRoom,
}: PartyCardProps): ReactElement {
  const { t } = useTranslation();
  const { openMap } = useTabNavigation();
  const { userId, fullName, phone, note } = party;
  const companions = party.travellers.slice(1);

  return (
    <Card>
      <View className="gap-1.5">
        <View className="flex-row items-center gap-3">
          <Avatar name={fullName} />
          <View className="flex-1">
            <AppText variant="item">{fullName}</AppText>
            <AppText variant="secondary" color="textMuted">
              {formatContactStatus(t, party, pingAgeText)}
            </AppText>
          </View>
        </View>
        {companions.map((companion) => (
          <View key={companion.id} className="flex-row items-center gap-3">
            <View className="w-12 items-center">
              <Icon name="person-outline" size={18} color="textMuted" />
            </View>
            <AppText className="flex-1">{getTravellerName(t, companion)}</AppText>
          </View>
        ))}
      </View>
      {note ? <Quote text={note} /> : null}
      <View className="flex-row flex-wrap justify-end gap-2">
        {hotel && <RoomButton party={party} hotel={hotel} onPress={() => onEditRoom({ party, hotel })} />}
        <View className="flex-row gap-2">
          {phone ? <CallButton name={fullName} phone={phone} /> : null}
          <ChatButton tourId={tourId} userId={userId} name={fullName} />
          <IconButton
            icon="location"
            variant="tonal"
            label={t('roster.showOnMap', { name: fullName })}
            isDisabled={!pingAgeText}
            onPress={() => openMap(tourId, userId)}
          />
        </View>
      </View>
    </Card>
  );
});
