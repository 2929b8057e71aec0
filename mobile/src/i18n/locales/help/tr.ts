import type { Translation } from '../../Translation';

import type { en } from './en';

export const tr: Translation<typeof en> = {
  title: 'Yardım lazım',
  agency: 'Acente',
  hotel: 'Otel',
  passerby: {
    instruction: 'Bunu yakınınızdaki birine gösterin',
    request: 'Kafilemi bulamıyorum. Lütfen kafile başkanımı arayın.',
  },
  driver: {
    title: 'Şoföre göster',
    instruction: 'Bunu şoföre gösterin',
    request: 'Lütfen beni bu otele götürün.',
  },
  raise: 'Görevlilere haber ver',
  raiseHint: 'Çağrı, görevlilere nerede olduğunuzu bildirir.',
  status: {
    queued: 'Çağrınız bağlantı bekliyor. Uygulamayı açık tutun, mümkünse telefonla arayın.',
    failed: 'Çağrınız gönderilemedi. Lütfen telefonla arayın.',
    delivered: 'Çağrınız konumunuzla birlikte gönderildi. Henüz yanıt veren yok.',
    deliveredWithoutPosition: 'Çağrınız konumunuz olmadan gönderildi. Arayıp yerinizi söyleyin.',
    answered: '{{name}} geliyor. Olduğunuz yerde kalın.',
  },
  safe: {
    action: 'Artık güvendeyim',
    title: 'Çağrınız kapatılsın mı?',
    message: 'Görevliler sizi aramayı bırakacak.',
  },
  closedBy: '{{name}} yardım çağrınızı kapattı.',
  needsHelp: '{{name}} yardım istiyor',
  showOnMap: 'Haritada göster',
  answer: 'Geliyorum',
  answeredBy: '{{name}} yola çıktı.',
  ownAnswer: {
    queued: 'Yanıtınız bağlantı bekliyor.',
    failed: 'Yanıtınız gönderilemedi. Lütfen telefonla arayın.',
    delivered: 'Geleceğinizi bildirdiniz.',
  },
  close: {
    action: 'Çağrıyı kapat',
    title: '{{name}} güvende mi?',
    message: 'Çağrı tüm görevliler için kapanır.',
    confirm: 'Evet, kapat',
  },
};
