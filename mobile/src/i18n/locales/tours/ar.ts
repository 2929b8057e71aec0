import type { Translation } from '../../Translation';

import type { en } from './en';

export const ar: Translation<typeof en> = {
  tab: 'الرحلات',
  title: 'اختر عمرتك',
  browse: 'تصفّح الرحلات',
  anyCity: 'كل المدن',
  allMonths: 'كل الأشهر',
  departureCity: 'مدينة المغادرة',
  fromCity: 'من {{city}}',
  seatsLeft_zero: 'لم تبقَ مقاعد',
  seatsLeft_one: 'بقي مقعد واحد',
  seatsLeft_two: 'بقي مقعدان',
  seatsLeft_few: 'بقيت {{count}} مقاعد',
  seatsLeft_many: 'بقي {{count}} مقعدًا',
  seatsLeft_other: 'بقي {{count}} مقعد',
  seatsTaken: 'المحجوز {{taken}} من {{quota}}',
  showMore: 'عرض رحلات أخرى',
  hotels: 'الفنادق',
  itinerary: 'مسار الرحلة',
  agency: 'الوكالة',
  notAnnounced: 'يُعلن لاحقًا',
  empty: {
    title: 'لم تُنشر رحلات بعد.',
    message: 'تظهر الرحلات الجديدة هنا فور نشرها.',
    action: 'تحقّق مجددًا',
  },
  noMatch: {
    title: 'لا رحلات مطابقة',
    message: 'جرّب شهرًا آخر أو مدينة مغادرة أخرى.',
    action: 'عرض كل الرحلات',
  },
  unavailable: {
    full: 'اكتمل عدد هذه الرحلة.',
    closed: 'أغلقت الوكالة باب الطلبات لهذه الرحلة.',
    draft: 'لم تُنشر هذه الرحلة بعد.',
    active: 'بدأت هذه الرحلة بالفعل.',
    finished: 'انتهت هذه الرحلة.',
  },
};
