import type { Translation } from '../../Translation';

import type { en } from './en';

export const ar: Translation<typeof en> = {
  title: 'أحتاج مساعدة',
  agency: 'الوكالة',
  hotel: 'الفندق',
  passerby: {
    instruction: 'اعرض هذا على أي شخص قريب منك',
    request: 'لقد تُهت عن مجموعتي. من فضلك اتصل بمشرف الرحلة.',
  },
  driver: {
    title: 'اعرضه على السائق',
    instruction: 'اعرض هذا على السائق',
    request: 'من فضلك أوصلني إلى هذا الفندق.',
  },
  raise: 'نداء للمشرفين',
  raiseHint: 'يُعلم النداء مشرفي رحلتك بمكانك.',
  status: {
    queued: 'نداؤك بانتظار الاتصال بالشبكة. أبقِ التطبيق مفتوحًا، واتصل هاتفيًا إن استطعت.',
    failed: 'تعذّر إرسال ندائك. يرجى الاتصال هاتفيًا.',
    delivered: 'أُرسل نداؤك مع موقعك. لم يردّ أحد بعد.',
    deliveredWithoutPosition: 'أُرسل نداؤك من دون موقعك. اتصل وأخبرهم بمكانك.',
    answered: 'ابقَ في مكانك، {{name}} في الطريق إليك.',
  },
  safe: {
    action: 'أنا بخير الآن',
    title: 'هل تريد إغلاق ندائك؟',
    message: 'سيتوقف المشرفون عن البحث عنك.',
  },
  closedBy: 'أُغلق نداؤك بواسطة {{name}}.',
  needsHelp: 'نداء مساعدة من {{name}}',
  showOnMap: 'عرض على الخريطة',
  answer: 'أنا في الطريق',
  answeredBy: 'في الطريق الآن: {{name}}',
  ownAnswer: {
    queued: 'ردّك بانتظار الاتصال بالشبكة.',
    failed: 'تعذّر إرسال ردّك. يرجى الاتصال هاتفيًا.',
    delivered: 'أجبت بأنك في الطريق.',
  },
  close: {
    action: 'إغلاق النداء',
    title: 'هل {{name}} بخير؟',
    message: 'سيُغلق النداء لدى جميع مشرفي الرحلة.',
    confirm: 'نعم، أغلقه',
  },
};
