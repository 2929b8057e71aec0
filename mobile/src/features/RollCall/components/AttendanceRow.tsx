import type { RosterParty, Traveller } from '@qafila/domain';
import { clsx } from 'clsx';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, CallButton, Icon, Touchable } from '../../../components';
import { joinDetails } from '../../../utils/joinDetails';
import { getFirstName } from '../../../utils/names';
import { getTravellerName } from '../../Documents/travellerText';
import { formatContactStatus } from '../../Roster/rosterText';
import type { Attendance } from '../hooks/useAttendance';

interface AttendanceRowProps {
  party: RosterParty;
  traveller: Traveller;
  attendance: Attendance;
  /** The account holder's, since a companion has no account. */
  pingAgeText: string | undefined;
}

/** Its text does not depend on the status, so that a tap does not change its height and move the rows below. */
export function AttendanceRow({ party, traveller, attendance, pingAgeText }: AttendanceRowProps): ReactElement {
  const { t } = useTranslation();
  const { presentIds, markPresent, markMissing } = attendance;
  const isPresent = useSyncExternalStore(presentIds.subscribe, () => presentIds.getValue().has(traveller.id));

  const name = getTravellerName(t, traveller);
  const detailText =
    traveller.seatIndex === 0
      ? formatContactStatus(t, party, pingAgeText)
      : joinDetails(
          t('rollCall.partyPhone', { name: getFirstName(party.fullName) }),
          pingAgeText ?? t('roster.noLocation'),
        );

  return (
    <View className="flex-row items-center pe-3">
      <Touchable
        role="checkbox"
        aria-checked={isPresent}
        aria-label={name}
        accessibilityHint={detailText}
        onPress={() => (isPresent ? markMissing(traveller.id) : markPresent([traveller.id]))}
        className="min-h-16 flex-1 flex-row items-center gap-3 py-2.5 pe-1 ps-4"
      >
        <View
          className={clsx(
            'size-8 items-center justify-center rounded-full border-2',
            isPresent ? 'border-success bg-success' : 'border-textMuted bg-surface',
          )}
        >
          {isPresent && <Icon name="checkmark" color="surface" />}
        </View>
        <View className="flex-1">
          <AppText variant="item">{name}</AppText>
          <AppText variant="secondary" color="textMuted">
            {detailText}
          </AppText>
        </View>
      </Touchable>
      <View className="w-14 items-center">
        {isPresent && (
          <AppText variant="secondary" weight="semibold" color="success" numberOfLines={1} adjustsFontSizeToFit>
            {t('rollCall.present')}
          </AppText>
        )}
        {!isPresent && party.phone ? <CallButton name={party.fullName} phone={party.phone} /> : null}
      </View>
    </View>
  );
}
