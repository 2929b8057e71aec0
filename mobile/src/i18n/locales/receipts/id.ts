import type { Translation } from '../../Translation';

import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Siapa yang sudah melihat',
  seenBy: 'Dilihat {{seenCount}} dari {{totalCount}}',
  hint: 'Satu ponsel per kelompok. Yang membaca tanpa internet dihitung setelah tersambung lagi.',
  unseen: {
    filter: 'Belum melihat {{total}}',
    empty: 'Semua sudah melihat',
    emptyHint: 'Tidak ada lagi yang perlu ditelepon.',
  },
  seen: {
    filter: 'Sudah melihat {{total}}',
    empty: 'Belum ada yang melihat',
    emptyHint: 'Jemaah muncul di sini setelah pengumuman tampil di layarnya.',
  },
};
