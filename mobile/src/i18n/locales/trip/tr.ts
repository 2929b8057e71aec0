import type { Translation } from '../../Translation';

import type { en } from './en';

export const tr: Translation<typeof en> = {
  title: 'Umrem',
  greeting: 'Selamün aleyküm, {{name}}',
  openTrip: 'Seyahatimi aç',
  switchTour: 'Tur değiştir',
  ofTotal: '/ {{total}}',
  startsTomorrow: 'Yarın başlıyor',
  startsIn_one: '{{count}} gün sonra başlıyor',
  startsIn_other: '{{count}} gün sonra başlıyor',
  ended: 'Tur sona erdi',
  comingUp: 'Yaklaşan',
  next: 'Sıradaki',
  directionsTo: 'Yol tarifi: {{name}}',
  notAddedYet: 'Görevliler ekler eklemez burada görünecek.',
  noPrayers: 'Henüz dua yok',
  section: {
    today: 'Bugün',
    hotel: 'Otel',
    transport: 'Ulaşım/Uçuş',
    prayers: 'Dualar',
    staff: 'Görevliler',
  },
  empty: {
    title: 'Aktif turunuz yok',
    notApproved: 'Acente başvurunuzu onaylayınca programınız, oteliniz ve uçuşlarınız burada olacak.',
    beforeWindow: 'Tur, başlamasına üç gün kala burada kendiliğinden açılır.',
  },
  countdown: {
    now: 'şimdi',
    duration: '{{duration}} sonra',
    days_one: '{{count}} gün sonra',
    days_other: '{{count}} gün sonra',
  },
  announcements: {
    title: 'Duyurular',
    moreUnread: '{{total}} yeni daha',
    unread: 'Yeni',
    empty: 'Henüz duyuru yok',
    emptyHint: 'Görevlilerin duyuruları burada görünür ve bildirim olarak gelir.',
  },
  programme: {
    title: 'Program',
    today: 'Bugünün programı',
    allDays: 'Tüm günler',
    showEarlier: 'Öncekileri göster ({{total}})',
    emptyDay: 'Bu gün için planlanan bir şey yok.',
    empty: 'Henüz program yok',
    welcomeHome: 'Hoş geldiniz',
    farewell: 'Allah umrenizi kabul etsin.',
  },
  hotel: {
    stayingNow: 'Şu anki otel',
    checkIn: 'Giriş',
    checkOut: 'Çıkış',
    earlier: 'Önceki',
    empty: 'Henüz otel yok',
  },
  transport: {
    localTimes: 'Saatler yereldir',
    route: '{{from}} – {{to}}',
    underWay: 'Yolda',
    completed: 'Tamamlanan',
    empty: 'Henüz ulaşım bilgisi yok',
  },
  staff: {
    empty: 'Henüz rehber atanmadı',
    emptyHint: 'O zamana kadar acenteyi arayın.',
  },
};
