import type { Translation } from '../../Translation';

import type { en } from './en';

export const tr: Translation<typeof en> = {
  title: 'Yolcu listesi',
  travellers: 'Yolcular',
  travellerCount_one: '{{count}} yolcu',
  travellerCount_other: '{{count}} yolcu',
  partyCount_one: '{{count}} grup',
  partyCount_other: '{{count}} grup',
  search: 'Ad veya oda ile ara',
  noMatch: 'Aramanıza uyan yolcu yok. Adın bir kısmını deneyin.',
  empty: 'Henüz yolcu yok',
  emptyHint: 'Umreciler ve refakatçileri, başvuruları onaylanınca burada görünür.',
  openRequests: 'Başvuruları gör',
  noLocation: 'konum yok',
  noPhone: 'telefon numarası yok',
  showOnMap: 'Haritada göster: {{name}}',
  room: {
    number: 'Oda {{number}}',
    set: 'Oda gir',
    field: 'Oda numarası',
    hint: 'Yalnızca bu grup ve görevliler görür. İki oda için 412, 414 yazın. Silmek için boş bırakın.',
    own: 'Odanız',
  },
};
