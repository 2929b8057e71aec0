import type { Translation } from '../../Translation';

import type { en } from './en';

export const tr: Translation<typeof en> = {
  duplicate: {
    title: 'Turu kopyala',
    hint: 'Aynı tur, yeni tarihlerde',
    copied: 'Yeni tarihlere kopyalanır',
    copiedHint: 'Program, oteller, ulaşım ve dualar. Yayınlamadan önce uçuşları ve fiyatı kontrol edin.',
    omitted: 'Kopyalanmaz',
    omittedHint: 'Umreciler, görevliler, belgeler, sohbetler ve duyurular.',
    done: 'Yeni taslağınız hazır',
  },
  deletion: {
    action: 'Taslağı sil',
    title: 'Bu taslak silinsin mi?',
    message: 'Programı, otelleri, ulaşımı ve duaları da silinir. Bu işlem geri alınamaz.',
  },
};
