import type { Tour } from '@qafila/domain';

import { createContentItem } from '../testing';
import type { SeedContext } from './SeedContext';

export async function seedRituals({ users }: SeedContext, tour: Tour): Promise<void> {
  await createContentItem(users.leader, tour, 'rituals');
  await createContentItem(users.leader, tour, 'rituals', {
    title: 'During tawaf',
    arabic: 'رَبَّنَا آتِنَا فِي الدُّنْيَا حَسَنَةً وَفِي الْآخِرَةِ حَسَنَةً وَقِنَا عَذَابَ النَّارِ',
    transliteration: 'Rabbana atina fid-dunya hasanah, wa fil-akhirati hasanah, wa qina ‘adhaban-nar.',
    translation:
      'Our Lord, give us good in this world and good in the next, and keep us from the punishment of the Fire.',
  });
}
