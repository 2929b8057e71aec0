import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Icon, ListGroup, SectionHeader } from '../../../../components';
import type { SectionProps } from '../SectionProps';

import { BoardingPass } from './BoardingPass';
import { LegRow } from './LegRow';

export function TransportSection({ content: { legs }, now }: SectionProps): ReactElement {
  const { t } = useTranslation();
  if (legs.length === 0) {
    return <EmptyState icon="airplane" title={t('trip.transport.empty')} message={t('trip.notAddedYet')} />;
  }

  const remainingLegs = legs.filter((leg) => Date.parse(leg.arriveAt) > now.getTime());
  const completedLegs = legs.filter((leg) => Date.parse(leg.arriveAt) <= now.getTime());

  return (
    <>
      {remainingLegs.length > 0 && <SectionHeader title={t('trip.comingUp')} note={t('trip.transport.localTimes')} />}
      {remainingLegs.map((leg, index) => (
        <BoardingPass key={leg.id} leg={leg} now={now} isNext={index === 0} />
      ))}
      {completedLegs.length > 0 && (
        <>
          <SectionHeader title={t('trip.transport.completed')} />
          <ListGroup>
            {completedLegs.map((leg) => (
              <LegRow key={leg.id} leg={leg} trailing={<Icon name="checkmark-circle" color="success" />} />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
