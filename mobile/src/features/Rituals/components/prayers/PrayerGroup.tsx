import type { RitualContent } from '@qafila/domain';
import type { ReactElement } from 'react';

import { PrayerRow } from './PrayerRow';
import { ListGroup } from '../../../../components';

export function PrayerGroup({ rituals }: { rituals: RitualContent[] }): ReactElement {
  return (
    <ListGroup>
      {rituals.map((ritual) => (
        <PrayerRow key={ritual.id} ritual={ritual} />
      ))}
    </ListGroup>
  );
}
