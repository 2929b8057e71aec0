import type { Translation } from '../../Translation';

import type { en } from './en';

export const tr: Translation<typeof en> = {
  title: 'Bluetooth ile gönder',
  description: 'İnternet yokken yakındaki grup telefonları mesajları, konumları ve yardım çağrılarını iletir.',
  noPeers: 'Hazır. Şu an yakında grup telefonu yok.',
  peerCount_one: 'Yakınınızda {{count}} grup telefonu var.',
  peerCount_other: 'Yakınınızda {{count}} grup telefonu var.',
  status: {
    starting: 'Bluetooth başlatılıyor…',
    disabled: 'Kapalı. Gönderdikleriniz interneti bekler.',
    noActiveTour: 'Turunuzdan üç gün önce kendiliğinden başlar.',
    missingKeys: 'Kurulum için bir kez internete bağlanın.',
    unsupported: 'Bu telefon Bluetooth ile gönderemiyor. Diğer her şey normal çalışır.',
    poweredOff: 'Yakındaki grup telefonlarına ulaşmak için Bluetooth’u açın.',
    permissionDenied: 'Telefon ayarlarından Qafila’nın Bluetooth kullanmasına izin verin.',
    locationOff: 'Konumu açın. Bu telefon, yakındaki grup telefonlarını bulmak için buna ihtiyaç duyar.',
    failed: 'Bluetooth başlatılamadı. Bu düğmeyi kapatıp yeniden açın.',
  },
  internetOnly: {
    image: 'Fotoğraflar interneti bekler.',
    longText: 'Bluetooth için çok uzun. İnterneti bekliyor.',
  },
  banner: {
    offline: 'İnternet yok. {{status}}',
    unreachable: 'Sunucuya ulaşılamıyor. {{status}}',
  },
};
