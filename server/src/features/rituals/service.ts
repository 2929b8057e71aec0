import { AUDIO_MIME_TYPES, type Locale, type RitualContent, type RitualInput } from '@qafila/domain';

import type { ServerContext } from '../../context';
import type { DatabaseClient } from '../../db/query';
import { NotFoundError } from '../../errors';
import type { TourItemIds } from '../../plugins/validation';
import type { Actor } from '../auth/Actor';
import { assertItemCapacity } from '../content/queries';
import { changeTourContent } from '../content/service';
import { attachFile } from '../files/attachFile';

import { insertRitual, isAudioKeyInTour, listRituals, updateRitual, updateRitualOrder } from './queries';
import { getStarterRituals } from './starter/getStarterRituals';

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

/** `position` starts at 1. One past the end of the list means the end. */
export function moveRitual(
  context: ServerContext,
  actor: Actor,
  { tourId, itemId }: TourItemIds,
  position: number,
): Promise<void> {
  return changeTourContent(context, actor, tourId, async (client) => {
    const currentIds = (await listRituals(client, tourId)).map(({ id }) => id);
    if (!currentIds.includes(itemId)) throw new NotFoundError('RitualContent', itemId);
    const orderedIds = currentIds.filter((id) => id !== itemId);
    orderedIds.splice(position - 1, 0, itemId);
    await updateRitualOrder(client, orderedIds);
  });
}

/** Appends and returns the starter prayers whose title and Arabic text the tour does not have yet. */
export function addStarterRituals(
  context: ServerContext,
  actor: Actor,
  tourId: string,
  locale: Locale,
): Promise<RitualContent[]> {
  return changeTourContent(context, actor, tourId, async (client) => {
    const existingRituals = await listRituals(client, tourId);
    const addedRituals: RitualContent[] = [];
    for (const input of getStarterRituals(locale)) {
      if (existingRituals.some(({ title, arabic }) => title === input.title || arabic === input.arabic)) continue;
      await assertItemCapacity(client, 'rituals', tourId);
      addedRituals.push(await insertRitual(client, { ...input, tourId, authorId: actor.userId }));
    }
    return addedRituals;
  });
}
