import { parseOffsetDateTime, type TransportLeg } from '@qafila/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../../components';
import { useFormatters } from '../../../../i18n/useFormatters';
import { joinDetails } from '../../../../utils/joinDetails';

import { TRANSPORT_ICONS } from './transportIcons';

interface LegRowProps {
  leg: TransportLeg;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function LegRow({ leg, trailing, onPress }: LegRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const departure = parseOffsetDateTime(leg.departAt);
  return (
    <ListRow
      icon={TRANSPORT_ICONS[leg.kind]}
      title={t('trip.transport.route', { from: leg.from, to: leg.to })}
      subtitle={joinDetails(leg.number || leg.carrier, formatWeekdayDate(departure.date), departure.time)}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
