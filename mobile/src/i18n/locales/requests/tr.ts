import type { Translation } from '../../Translation';

import type { en } from './en';

export const tr: Translation<typeof en> = {
  title: 'Başvurularım',
  openSummary: '{{total}} başvuru yanıt bekliyor',
  noneOpen: 'Yanıt bekleyen başvuru yok',
  requestToJoin: 'Başvuru yap',
  companions: 'Refakatçi',
  companionsHint: 'Yanınızda en fazla {{limit}} kişi',
  note: 'Acenteye not (isteğe bağlı)',
  seatSummary_one: '{{count}} kişilik yer istiyorsunuz.',
  seatSummary_other: '{{count}} kişilik yer istiyorsunuz.',
  waitlistWarning: 'Kalan yer ihtiyacınızdan az; yedek listeye alınabilirsiniz.',
  send: 'Başvuruyu gönder',
  sent: 'Başvurunuz gönderildi',
  pendingHint: 'Gönderildi: {{time}}. Acente karar verince size haber vereceğiz.',
  waitlistedHint: 'Yer açıldığında acente başvurunuzu onaylayabilir.',
  leavesIn_one: 'Kalkışa {{count}} gün var',
  leavesIn_other: 'Kalkışa {{count}} gün var',
  status: {
    pending: 'Bekliyor',
    waitlisted: 'Yedekte',
    approved: 'Onaylandı',
    rejected: 'Reddedildi',
    cancelled: 'İptal edildi',
  },
  empty: {
    title: 'Henüz başvurunuz yok',
    message: 'Bir tur seçip başvurun. Yanıtı buradan takip edebilirsiniz.',
  },
  withdraw: {
    action: 'Başvuruyu iptal et',
    title: 'Başvuru iptal edilsin mi?',
    message: '{{tour}} için sıranızı kaybedersiniz. Yer varken yeniden başvurabilirsiniz.',
    confirm: 'Evet, iptal et',
    keep: 'Başvurum kalsın',
  },
  action: {
    approve: 'Onayla',
    reject: 'Reddet',
    waitlist: 'Yedeğe al',
    cancel: 'Kaydı iptal et',
  },
  decided: {
    approve: 'Başvuru onaylandı',
    reject: 'Başvuru reddedildi',
    waitlist: 'Yedek listeye alındı',
    cancel: 'Başvuru iptal edildi',
  },
  review: {
    title: 'Başvurular',
    sentAt: '{{time}} gönderildi',
    givenReason: 'Gerekçe: {{reason}}',
    noSeats: 'Boş yer kalmadı.',
    tooFewSeats_one: '{{needed}} yer gerekiyor, yalnızca {{count}} yer kaldı.',
    tooFewSeats_other: '{{needed}} yer gerekiyor, yalnızca {{count}} yer kaldı.',
    readOnly: 'Başvurulara kafile başkanı veya yönetici karar verir.',
    reason: 'Gerekçe',
    optionalReason: 'Gerekçe (isteğe bağlı)',
    reasonHint: 'Umreci bunu görecek.',
    cancelWarning: 'Umreci ve refakatçileri yerlerini ve tura erişimlerini hemen kaybeder.',
    submit: {
      reject: 'Başvuruyu reddet',
      waitlist: 'Yedek listeye al',
      cancel: 'İptal et ve yerleri boşalt',
    },
    empty: {
      title: 'Burada başvuru yok',
      message: 'Bu durumdaki başvurular burada listelenir.',
    },
  },
};
