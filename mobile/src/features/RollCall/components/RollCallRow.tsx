import type { RosterParty } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListGroup, ListRow } from '../../../components';
import { useFormatters } from '../../../i18n/useFormatters';
import { countAttendance } from '../countAttendance';
import { formatStartTime } from '../formatStartTime';
import type { RollCallResult } from '../hooks/useRollCalls';

interface RollCallRowProps extends RollCallResult {
  parties: RosterParty[];
  onPress: () => void;
}

export function RollCallRow({ rollCall, presentIds, parties, onPress }: RollCallRowProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { presentCount, missingCount, totalCount } = countAttendance(parties, presentIds);
  const isComplete = missingCount === 0;
  const tone = isComplete ? 'success' : 'warning';

  return (
    <ListGroup>
      <ListRow
        icon={isComplete ? 'checkmark-done' : 'alert-circle'}
        tone={tone}
        title={rollCall.title}
        subtitle={formatStartTime(formatters, rollCall)}
        badge={<Badge tone={tone} label={t('rollCall.total', { presentCount, totalCount })} />}
        onPress={onPress}
      />
    </ListGroup>
  );
}
