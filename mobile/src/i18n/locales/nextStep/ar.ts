import type { Translation } from '../../Translation';

import type { en } from './en';

export const ar: Translation<typeof en> = {
  invitation: {
    question: 'هل تعمل في وكالة؟',
    action: 'أدخل رمزك',
  },
  setup: {
    title: 'من سيشرف على رحلاتك؟',
    invitationHint: 'أرسل رمزًا لكل مشرف',
    phoneHint: 'لتشرف على رحلة بنفسك',
  },
  missingStaff: {
    message: 'ليس لهذه الرحلة بعدُ مشرف يتصل به المعتمرون.',
    action: 'تعيين مشرف',
  },
  scanPassport: 'مسح جواز السفر',
  approvedFor: 'تمت الموافقة: {{tour}}',
  lastTour: 'رحلتك الأخيرة',
  openAnnouncement: 'فتح',
};
