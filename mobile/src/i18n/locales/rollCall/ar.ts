import type { Translation } from '../../Translation';

import type { en } from './en';

export const ar: Translation<typeof en> = {
  title: 'تفقّد الحضور',
  start: 'بدء تفقّد الحضور',
  startHint: 'يبقى على هذا الهاتف.',
  startCounting: 'ابدأ العدّ',
  titleField: 'العنوان',
  suggestion: {
    bus: 'في الحافلة',
    lobby: 'بهو الفندق',
    airport: 'المطار',
  },
  empty: 'لم تتفقّد الحضور بعد',
  emptyHint: 'عُدّ المعتمرين ومرافقيهم قبل انطلاق الحافلة. يعمل دون إنترنت.',
  total: '{{presentCount}} من {{totalCount}}',
  missingCount: 'الغائبون: {{total}}',
  complete: 'الجميع حاضرون',
  missingFirst: 'الغائبون أولًا',
  search: 'ابحث بالاسم',
  present: 'حاضر',
  markAll: 'تسجيل حضورهم جميعًا',
  partyPhone: 'هاتف {{name}}',
  saveFailed: 'لم يُحفظ هذا. أفرغ بعض المساحة في الهاتف ثم اضغط مجددًا.',
  delete: 'حذف تفقّد الحضور',
  deleteTitle: 'حذف تفقّد الحضور هذا؟',
  deleteMessage: 'هو محفوظ على هذا الهاتف فقط، فلا يمكن استرجاعه.',
};
