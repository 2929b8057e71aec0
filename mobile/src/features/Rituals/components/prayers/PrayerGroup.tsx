import type { RitualContent } from '@qafila/domain';
import type { ReactElement } from 'react';

import { ListGroup } from '../../../../components';

import { PrayerRow } from './PrayerRow';

export function PrayerGroup({ rituals }: { rituals: RitualContent[] }): ReactElement {
  return (
    <ListGroup>
      {rituals.map((ritual) => (
        <PrayerRow key={ritual.id} ritual={ritual} />
      ))}
    </ListGroup>
  );
}
