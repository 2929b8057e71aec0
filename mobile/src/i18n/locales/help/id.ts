import type { Translation } from '../../Translation';

import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Bantu saya',
  agency: 'Biro travel',
  hotel: 'Hotel',
  passerby: {
    instruction: 'Tunjukkan ini kepada orang di dekat Anda',
    request: 'Saya terpisah dari rombongan. Tolong hubungi ketua rombongan saya.',
  },
  driver: {
    title: 'Tunjukkan ke sopir',
    instruction: 'Tunjukkan ini kepada sopir',
    request: 'Tolong antar saya ke hotel ini.',
  },
  raise: 'Beri tahu petugas',
  raiseHint: 'Petugas rombongan akan tahu di mana Anda berada.',
  status: {
    queued: 'Permintaan Anda menunggu koneksi. Biarkan aplikasi terbuka, dan telepon jika bisa.',
    failed: 'Permintaan Anda gagal dikirim. Silakan menelepon.',
    delivered: 'Permintaan terkirim beserta posisi Anda. Belum ada yang menjawab.',
    deliveredWithoutPosition: 'Permintaan terkirim tanpa posisi Anda. Telepon dan sebutkan tempat Anda.',
    answered: '{{name}} sedang menuju Anda. Tetap di tempat.',
  },
  safe: {
    action: 'Saya sudah aman',
    title: 'Tutup permintaan bantuan?',
    message: 'Petugas akan berhenti mencari Anda.',
  },
  closedBy: '{{name}} menutup permintaan bantuan Anda.',
  needsHelp: '{{name}} butuh bantuan',
  showOnMap: 'Lihat di peta',
  answer: 'Saya ke sana',
  answeredBy: '{{name}} sedang ke sana.',
  ownAnswer: {
    queued: 'Jawaban Anda menunggu koneksi.',
    failed: 'Jawaban Anda gagal dikirim. Silakan menelepon.',
    delivered: 'Anda menjawab akan ke sana.',
  },
  close: {
    action: 'Tutup permintaan',
    title: 'Apakah {{name}} sudah aman?',
    message: 'Permintaan ini ditutup untuk semua petugas.',
    confirm: 'Ya, tutup',
  },
};
