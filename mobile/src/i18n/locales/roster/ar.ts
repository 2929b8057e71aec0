import type { Translation } from '../../Translation';

import type { en } from './en';

export const ar: Translation<typeof en> = {
  title: 'قائمة المسافرين',
  travellers: 'المسافرون',
  travellerCount_zero: 'لا مسافرين',
  travellerCount_one: 'مسافر واحد',
  travellerCount_two: 'مسافران',
  travellerCount_few: '{{count}} مسافرين',
  travellerCount_many: '{{count}} مسافرًا',
  travellerCount_other: '{{count}} مسافر',
  partyCount_zero: 'لا مجموعات',
  partyCount_one: 'مجموعة واحدة',
  partyCount_two: 'مجموعتان',
  partyCount_few: '{{count}} مجموعات',
  partyCount_many: '{{count}} مجموعة',
  partyCount_other: '{{count}} مجموعة',
  search: 'ابحث بالاسم أو الغرفة',
  noMatch: 'لا مسافر يطابق بحثك. جرّب جزءًا من الاسم.',
  empty: 'لا مسافرين بعد',
  emptyHint: 'يظهر المعتمرون ومرافقوهم هنا بعد قبول طلباتهم.',
  openRequests: 'عرض طلبات الانضمام',
  noLocation: 'لا يوجد موقع',
  noPhone: 'لا يوجد رقم هاتف',
  showOnMap: 'عرض {{name}} على الخريطة',
  room: {
    number: 'غرفة {{number}}',
    set: 'حدّد الغرفة',
    field: 'رقم الغرفة',
    hint: 'لا يراه إلا صاحب الحجز والمشرفون. لغرفتين اكتب 412، 414. اتركه فارغًا لحذفه.',
    own: 'غرفتك',
  },
};
