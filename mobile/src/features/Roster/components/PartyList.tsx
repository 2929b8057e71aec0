import { getCurrentHotel, getTourClock, searchParties, type RosterParty } from '@qafila/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, ScreenList, SearchField } from '../../../components';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { Trip } from '../../Trip/hooks/tripQueries';
import { usePingAgeText } from '../hooks/usePingAgeText';

import { NoMatchingTravellers } from './NoMatchingTravellers';
import { PartyCard } from './PartyCard';
import { RoomSheet, type RoomPrompt } from './RoomSheet';

interface PartyListProps extends Trip {
  parties: RosterParty[];
  onRefresh: () => Promise<unknown>;
}

export function PartyList({ tour, content: { hotels }, parties, onRefresh }: PartyListProps): ReactElement {
  const { t } = useTranslation();
  const clock = getTourClock(tour, useCurrentTime());
  const getPingAgeText = usePingAgeText(tour.id);
  const [searchText, setSearchText] = useState('');
  const [selectedHotelId, setSelectedHotelId] = useState<string | null>(null);
  const [roomPrompt, setRoomPrompt] = useState<RoomPrompt | null>(null);

  const hotel = hotels.find(({ id }) => id === selectedHotelId) ?? getCurrentHotel(hotels, clock.date);
  const hotelId = hotel?.id;
  const matchingParties = useMemo(() => searchParties(parties, searchText, hotelId), [parties, searchText, hotelId]);

  const header = (
    <>
      <SearchField label={t('roster.search')} value={searchText} onChange={setSearchText} />
      {hotels.length > 1 && (
        <ChipRow>
          {hotels.map(({ id, name }) => (
            <Chip
              key={id}
              icon="bed-outline"
              label={name}
              isSelected={id === hotelId}
              onPress={() => setSelectedHotelId(id)}
            />
          ))}
        </ChipRow>
      )}
      {matchingParties.length === 0 && <NoMatchingTravellers />}
    </>
  );

  return (
    <>
      <ScreenList
        data={matchingParties}
        keyExtractor={({ userId }) => userId}
        header={header}
        onRefresh={onRefresh}
        renderItem={({ item: party }) => (
          <PartyCard
            tourId={tour.id}
            party={party}
            hotel={hotel}
            pingAgeText={getPingAgeText(party.userId)}
            onEditRoom={setRoomPrompt}
          />
        )}
      />
      {roomPrompt && <RoomSheet prompt={roomPrompt} onClose={() => setRoomPrompt(null)} />}
    </>
  );
}
