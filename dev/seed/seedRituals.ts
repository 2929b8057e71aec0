import { readFile } from 'node:fs/promises';

import type { Page, RitualContent, Tour } from '@qafila/domain';

import { readBody, uploadFile } from '../testing';

import type { SeedContext } from './SeedContext';

const TITLES_WITH_AUDIO = ['Setting out', 'Talbiyah', 'Between the two corners'];

/** Adds the starter prayers. A generated 14-second tone stands in for the guide's recordings. */
export async function seedRituals({ users: { leader } }: SeedContext, tour: Tour): Promise<void> {
  const ritualsUrl = `/tours/${tour.id}/rituals`;
  const testTone = await readFile(new URL('assets/testTone.mp3', import.meta.url));
  const { items } = await readBody<Page<RitualContent>>(leader.post(`${ritualsUrl}/starter`, { locale: 'en' }));

  for (const ritual of items.filter(({ title }) => TITLES_WITH_AUDIO.includes(title))) {
    const audioKey = await uploadFile(leader, testTone);
    await readBody(leader.put(`${ritualsUrl}/${ritual.id}`, { ...ritual, audioKey }));
  }
}
