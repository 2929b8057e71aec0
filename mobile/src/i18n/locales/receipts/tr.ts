import type { Translation } from '../../Translation';

import type { en } from './en';

export const tr: Translation<typeof en> = {
  title: 'Kimler gördü',
  seenBy: '{{totalCount}} kişiden {{seenCount}} kişi gördü',
  hint: 'Her grup için bir telefon sayılır. İnternetsiz okuyanlar, bağlanınca sayılır.',
  unseen: {
    filter: 'Görmeyen {{total}}',
    empty: 'Herkes gördü',
    emptyHint: 'Aranacak kimse kalmadı.',
  },
  seen: {
    filter: 'Gören {{total}}',
    empty: 'Henüz kimse görmedi',
    emptyHint: 'Duyuru ekranlarında görününce umreciler burada listelenir.',
  },
};
