import { AUDIO_MIME_TYPES, type RitualContent, type RitualInput } from '@qafila/domain';

import { insertRitual, isAudioKeyInTour, updateRitual } from './queries';
import type { ServerContext } from '../../context';
import type { DatabaseClient } from '../../db/query';
import type { TourItemIds } from '../../plugins/validation';
import type { Actor } from '../auth/Actor';
import { assertItemCapacity } from '../content/queries';
import { changeTourContent } from '../content/service';
import { attachFile } from '../files/attachFile';

/** A key that the tour already holds needs no check, so a guide can edit a prayer with a colleague's recording. */
async function attachAudio(
  client: DatabaseClient,
  actor: Actor,
  tourId: string,
  audioKey: string | null,
): Promise<void> {
  if (audioKey === null || (await isAudioKeyInTour(client, tourId, audioKey))) return;
  await attachFile(client, actor, audioKey, AUDIO_MIME_TYPES);
}

export function addRitual(
  context: ServerContext,
  actor: Actor,
  tourId: string,
  input: RitualInput,
): Promise<RitualContent> {
  return changeTourContent(context, actor, tourId, async (client) => {
    await assertItemCapacity(client, 'rituals', tourId);
    await attachAudio(client, actor, tourId, input.audioKey);
    return insertRitual(client, { ...input, tourId, authorId: actor.userId });
  });
}

export function editRitual(
  context: ServerContext,
  actor: Actor,
  ids: TourItemIds,
  input: RitualInput,
): Promise<RitualContent> {
  return changeTourContent(context, actor, ids.tourId, async (client) => {
    await attachAudio(client, actor, ids.tourId, input.audioKey);
    return updateRitual(client, ids, input);
  });
}
