import type { Translation } from '../../Translation';

import type { en } from './en';

export const ar: Translation<typeof en> = {
  title: 'الخريطة',
  people: 'الأشخاص',
  search: 'ابحث بالاسم',
  showList: 'عرض القائمة',
  locatedCount: '{{located}} من {{total}} على الخريطة',
  lastSeen: 'آخر ظهور {{time}}',
  notSharing: 'الموقع غير مُشارَك',
  noDirections: 'لا يوجد موقع يمكن التوجه إليه.',
  accuracy: 'الدقة نحو {{distance}}',
  byBluetooth: 'عبر البلوتوث',
  yourHotel: 'فندقك',
  fitEveryone: 'عرض الجميع',
  centerOnMe: 'الانتقال إلى موقعي',
  distance: {
    metres: '{{value}} م',
    kilometres: '{{value}} كم',
    decimalSeparator: '.',
  },
  status: {
    needsHelp: 'بحاجة إلى مساعدة',
    recent: 'يشاركون الآن',
    stale: 'لم يظهروا مؤخرًا',
    notSharing: 'لا يشاركون مواقعهم',
  },
  sharing: {
    title: 'مشاركة موقعي',
    staffSees: 'لا يراه إلا مشرفو رحلتك',
    everyoneSees: 'يراه كل من في رحلتك',
    unavailable: 'متوقفة. يمكنك تشغيلها أثناء رحلتك.',
    notification: 'أنت تشارك موقعك',
  },
  blocked: {
    denied: 'لم تسمح لتطبيق قافلة باستخدام الموقع. ما زال بإمكانك رؤية الآخرين.',
    servicesOff: 'خدمة الموقع متوقفة في هذا الهاتف. ما زال بإمكانك رؤية الآخرين.',
  },
  noPosition: {
    denied: 'اسمح أولًا لتطبيق قافلة باستخدام الموقع من إعدادات الهاتف.',
    servicesOff: 'شغّل أولًا خدمة الموقع في هذا الهاتف.',
    noFix: 'تعذّر تحديد موقعك. حاول مجددًا في مكان مكشوف.',
  },
  nobody: {
    title: 'لا أحد لعرضه بعد',
    message: 'يظهر الأشخاص هنا عندما تضيفهم الوكالة إلى الرحلة.',
  },
  beforeWindow: {
    title: 'تُفتح الخريطة يوم {{date}}',
    message: 'لا تُشارَك المواقع في {{tour}} إلا قبل بدايتها بثلاثة أيام.',
  },
  noTour: {
    title: 'تُفتح الخريطة مع رحلتك',
    message: 'أثناء الرحلة تدلّك على مرشديك وفندقك.',
    ended: 'انتهت رحلتك الأخيرة، ولذلك توقفت مشاركة المواقع.',
  },
  city: {
    makkah: 'مكة المكرمة',
    madinah: 'المدينة المنورة',
  },
  pin: {
    drop: 'تحديد على الخريطة',
    hint: 'اضغط على المكان في الخريطة.',
    label: 'المكان المحدد',
    confirm: 'اعتماد هذا المكان',
    myPosition: 'موقعي',
  },
};
