import type { RitualContent, RitualInput } from '@qafila/domain';

import { insertRitual, updateRitual } from './queries';
import type { ServerContext } from '../../context';
import type { TourItemIds } from '../../plugins/validation';
import type { Actor } from '../auth/Actor';
import { assertItemCapacity } from '../content/queries';
import { changeTourContent } from '../content/service';

export function addRitual(
  context: ServerContext,
  actor: Actor,
  tourId: string,
  input: RitualInput,
): Promise<RitualContent> {
  return changeTourContent(context, actor, tourId, async (client) => {
    await assertItemCapacity(client, 'rituals', tourId);
    return insertRitual(client, { ...input, tourId, authorId: actor.userId });
  });
}

export function editRitual(
  context: ServerContext,
  actor: Actor,
  ids: TourItemIds,
  input: RitualInput,
): Promise<RitualContent> {
  return changeTourContent(context, actor, ids.tourId, (client) => updateRitual(client, ids, input));
}
