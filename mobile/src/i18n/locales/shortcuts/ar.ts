import type { Translation } from '../../Translation';

import type { en } from './en';

export const ar: Translation<typeof en> = {
  announce: 'نشر إعلان',
  editToday: 'تعديل اليوم',
  rollCall: 'الحضور',
  roster: 'المسافرون',
};
