import type { Translation } from '../../Translation';

import type { en } from './en';

export const tr: Translation<typeof en> = {
  announce: 'Duyur',
  editToday: 'Günü düzenle',
  rollCall: 'Yoklama',
  roster: 'Liste',
};
