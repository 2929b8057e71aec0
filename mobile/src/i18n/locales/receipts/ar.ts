import type { Translation } from '../../Translation';

import type { en } from './en';

export const ar: Translation<typeof en> = {
  title: 'من شاهد الإعلان',
  seenBy: 'شاهده {{seenCount}} من {{totalCount}}',
  hint: 'هاتف واحد لكل مجموعة. من قرأه دون إنترنت يُحتسب عند عودة اتصاله.',
  unseen: {
    filter: 'لم يشاهده {{total}}',
    empty: 'شاهده الجميع',
    emptyHint: 'لم يبقَ أحد للاتصال به.',
  },
  seen: {
    filter: 'شاهده {{total}}',
    empty: 'لم يشاهده أحد بعد',
    emptyHint: 'يظهر المعتمرون هنا بعد ظهور الإعلان على شاشاتهم.',
  },
};
