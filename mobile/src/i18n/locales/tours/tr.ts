import type { Translation } from '../../Translation';

import type { en } from './en';

export const tr: Translation<typeof en> = {
  tab: 'Turlar',
  title: 'Umrenizi seçin',
  browse: 'Turlara göz at',
  anyCity: 'Tüm şehirler',
  allMonths: 'Tüm aylar',
  departureCity: 'Kalkış şehri',
  fromCity: '{{city}} çıkışlı',
  seatsLeft_one: '{{count}} yer kaldı',
  seatsLeft_other: '{{count}} yer kaldı',
  seatsTaken: '{{taken}}/{{quota}} dolu',
  showMore: 'Daha fazla tur göster',
  hotels: 'Oteller',
  itinerary: 'Tur programı',
  agency: 'Acente',
  notAnnounced: 'Daha sonra duyurulacak',
  empty: {
    title: 'Henüz yayınlanmış tur yok.',
    message: 'Acente yeni bir tur yayınladığında burada görünür.',
    action: 'Yeniden kontrol et',
  },
  noMatch: {
    title: 'Uygun tur bulunamadı',
    message: 'Başka bir ay veya kalkış şehri deneyin.',
    action: 'Tüm turları göster',
  },
  unavailable: {
    full: 'Bu turun kontenjanı doldu.',
    closed: 'Acente bu turu yeni başvurulara kapattı.',
    draft: 'Bu tur henüz yayınlanmadı.',
    active: 'Bu tur başladı.',
    finished: 'Bu tur sona erdi.',
  },
};
