import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Icon, ListGroup, Touchable } from '../../../components';
import type { TravellerGroup } from '../groupMissingFirst';
import type { Attendance } from '../hooks/useAttendance';

import { AttendanceRow } from './AttendanceRow';

interface TravellerGroupCardProps {
  group: TravellerGroup;
  attendance: Attendance;
  pingAgeText: string | undefined;
}

export const TravellerGroupCard = memo(function TravellerGroupCard({
  group: { party, travellers, status },
  attendance,
  pingAgeText,
}: TravellerGroupCardProps): ReactElement {
  const { t } = useTranslation();
  const markAllLabel = t('rollCall.markAll');

  return (
    <ListGroup>
      {travellers.map((traveller) => (
        <AttendanceRow
          key={traveller.seatIndex}
          party={party}
          traveller={traveller}
          attendance={attendance}
          pingAgeText={pingAgeText}
        />
      ))}
      {status === 'missing' && travellers.length > 1 && (
        <Touchable
          aria-label={`${markAllLabel}, ${party.fullName}`}
          onPress={() => attendance.markPresent(travellers.map(({ id }) => id))}
          className="min-h-12 flex-row items-center justify-center gap-2 px-4 py-2"
        >
          <Icon name="checkmark-done" size={20} color="primary" />
          <AppText weight="semibold" color="primary" className="shrink">
            {markAllLabel}
          </AppText>
        </Touchable>
      )}
    </ListGroup>
  );
});
