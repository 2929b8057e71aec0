import type { Translation } from '../../Translation';

import type { en } from './en';

export const ar: Translation<typeof en> = {
  duplicate: {
    title: 'نسخ الرحلة',
    hint: 'الرحلة نفسها بتواريخ جديدة',
    copied: 'يُنسخ إلى التواريخ الجديدة',
    copiedHint: 'البرنامج والفنادق والنقل والأدعية. راجع رحلات الطيران والسعر قبل النشر.',
    omitted: 'لا يُنسخ',
    omittedHint: 'المعتمرون والمشرفون والمستندات والمحادثات والإعلانات.',
    done: 'مسودتك الجديدة جاهزة',
  },
  deletion: {
    action: 'حذف المسودة',
    title: 'حذف هذه المسودة؟',
    message: 'سيُحذف معها البرنامج والفنادق والنقل والأدعية، ولا يمكن التراجع.',
  },
};
