import type { Translation } from '../../Translation';

import type { en } from './en';

export const tr: Translation<typeof en> = {
  title: 'Harita',
  people: 'Kişiler',
  search: 'İsimle ara',
  showList: 'Listeyi aç',
  locatedCount: 'Haritada {{located}} / {{total}} kişi',
  lastSeen: 'son görülme {{time}}',
  notSharing: 'konum paylaşmıyor',
  noDirections: 'Gidilecek bir konum yok.',
  accuracy: 'Yaklaşık {{distance}} doğrulukla',
  byBluetooth: 'Bluetooth ile',
  yourHotel: 'Oteliniz',
  fitEveryone: 'Herkesi göster',
  centerOnMe: 'Konumuma git',
  distance: {
    metres: '{{value}} m',
    kilometres: '{{value}} km',
    decimalSeparator: ',',
  },
  status: {
    needsHelp: 'Yardım istiyor',
    recent: 'Şu an paylaşıyor',
    stale: 'Bir süredir görülmedi',
    notSharing: 'Konum paylaşmıyor',
  },
  sharing: {
    title: 'Konumumu paylaş',
    staffSees: 'Yalnızca turunuzun görevlileri görebilir',
    everyoneSees: 'Turunuzdaki herkes görebilir',
    unavailable: 'Kapalı. Turunuz sırasında açabilirsiniz.',
    notification: 'Konumunuzu paylaşıyorsunuz',
  },
  blocked: {
    denied: 'Qafila için konum izni yok. Diğerlerini yine de görebilirsiniz.',
    servicesOff: 'Bu telefonda konum kapalı. Diğerlerini yine de görebilirsiniz.',
  },
  noPosition: {
    denied: 'Önce telefon ayarlarından Qafila’ya konum izni verin.',
    servicesOff: 'Önce telefonun konumunu açın.',
    noFix: 'Konumunuz bulunamadı. Açık alanda tekrar deneyin.',
  },
  nobody: {
    title: 'Henüz gösterilecek kimse yok',
    message: 'Acente tura ekledikçe kişiler burada görünür.',
  },
  beforeWindow: {
    title: 'Harita {{date}} günü açılır',
    message: '{{tour}} başlamadan üç gün öncesine kadar bu turda konum paylaşılmaz.',
  },
  noTour: {
    title: 'Harita turunuzla birlikte açılır',
    message: 'Tur sırasında rehberlerinize ve otelinize giden yolu gösterir.',
    ended: 'Son turunuz bittiği için konumlar artık paylaşılmıyor.',
  },
  city: {
    makkah: 'Mekke',
    madinah: 'Medine',
  },
  pin: {
    drop: 'Haritada işaretle',
    hint: 'Haritada yerine dokunun.',
    label: 'Seçilen yer',
    confirm: 'Bu yeri kullan',
    myPosition: 'Konumum',
  },
};
