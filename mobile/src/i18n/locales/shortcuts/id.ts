import type { Translation } from '../../Translation';

import type { en } from './en';

export const id: Translation<typeof en> = {
  announce: 'Umumkan',
  editToday: 'Ubah jadwal',
  rollCall: 'Absensi',
  roster: 'Jemaah',
};
