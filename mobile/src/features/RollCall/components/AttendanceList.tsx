import { searchParties, type RosterParty } from '@qafila/domain';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenList, SearchField } from '../../../components';
import type { RollCall } from '../../../services/local/rollCallStore';
import { NoMatchingTravellers } from '../../Roster/components/NoMatchingTravellers';
import { usePingAgeText } from '../../Roster/hooks/usePingAgeText';
import { groupMissingFirst, type TravellerGroup } from '../groupMissingFirst';
import { useAttendance } from '../hooks/useAttendance';

import { AttendanceTotal } from './AttendanceTotal';
import { TravellerGroupCard } from './TravellerGroupCard';

export function AttendanceList({ rollCall, parties }: { rollCall: RollCall; parties: RosterParty[] }): ReactElement {
  const { t } = useTranslation();
  const attendance = useAttendance(rollCall.id);
  const getPingAgeText = usePingAgeText(rollCall.tourId);
  const listRef = useRef<FlashListRef<TravellerGroup>>(null);
  const [searchText, setSearchText] = useState('');
  // The order uses a snapshot: if rows moved after each tap, the next tap could mark the wrong traveller.
  const [presentIdsSnapshot, setPresentIdsSnapshot] = useState(attendance.presentIds.getValue);

  const groups = useMemo(
    () => groupMissingFirst(searchParties(parties, searchText), presentIdsSnapshot),
    [parties, searchText, presentIdsSnapshot],
  );

  function applySearchText(text: string): void {
    setSearchText(text);
    setPresentIdsSnapshot(attendance.presentIds.getValue());
  }

  function showMissingFirst(): void {
    applySearchText('');
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <View className="px-5 pb-3">
        <AttendanceTotal attendance={attendance} parties={parties} onShowMissingFirst={showMissingFirst} />
      </View>
      <ScreenList
        ref={listRef}
        data={groups}
        keyExtractor={({ key }) => key}
        header={
          <>
            <SearchField label={t('rollCall.search')} value={searchText} onChange={applySearchText} />
            {groups.length === 0 && <NoMatchingTravellers />}
          </>
        }
        renderItem={({ item: group }) => (
          <TravellerGroupCard group={group} attendance={attendance} pingAgeText={getPingAgeText(group.party.userId)} />
        )}
      />
    </>
  );
}
