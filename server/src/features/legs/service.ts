import type { TransportLeg, TransportLegInput } from '@qafila/domain';

import type { ServerContext } from '../../context';
import type { TourItemIds } from '../../plugins/validation';
import type { Actor } from '../auth/Actor';
import { assertItemCapacity } from '../content/queries';
import { changeTourContent } from '../content/service';

import { insertLeg, updateLeg } from './queries';

export function addLeg(
  context: ServerContext,
  actor: Actor,
  tourId: string,
  input: TransportLegInput,
): Promise<TransportLeg> {
  return changeTourContent(context, actor, tourId, async (client) => {
    await assertItemCapacity(client, 'transport_legs', tourId);
    return insertLeg(client, tourId, input);
  });
}

export function editLeg(
  context: ServerContext,
  actor: Actor,
  ids: TourItemIds,
  input: TransportLegInput,
): Promise<TransportLeg> {
  return changeTourContent(context, actor, ids.tourId, (client) => updateLeg(client, ids, input));
}
