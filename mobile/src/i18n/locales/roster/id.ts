import type { Translation } from '../../Translation';

import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Daftar jemaah',
  travellers: 'Jemaah',
  travellerCount_other: '{{count}} jemaah',
  partyCount_other: '{{count}} kelompok',
  search: 'Cari nama atau kamar',
  noMatch: 'Tidak ada jemaah yang cocok. Coba sebagian namanya.',
  empty: 'Belum ada jemaah',
  emptyHint: 'Jemaah dan pendampingnya muncul di sini setelah permintaannya disetujui.',
  openRequests: 'Lihat permintaan',
  noLocation: 'tanpa lokasi',
  noPhone: 'tanpa nomor telepon',
  showOnMap: 'Lihat {{name}} di peta',
  room: {
    number: 'Kamar {{number}}',
    set: 'Isi kamar',
    field: 'Nomor kamar',
    hint: 'Hanya kelompok ini dan petugas yang melihatnya. Untuk dua kamar, tulis 412, 414. Kosongkan untuk menghapus.',
    own: 'Kamar Anda',
  },
};
