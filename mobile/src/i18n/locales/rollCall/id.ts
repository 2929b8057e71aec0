import type { Translation } from '../../Translation';

import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Absensi',
  start: 'Mulai absensi',
  startHint: 'Tersimpan di ponsel ini.',
  startCounting: 'Mulai menghitung',
  titleField: 'Judul',
  suggestion: {
    bus: 'Di bus',
    lobby: 'Lobi hotel',
    airport: 'Bandara',
  },
  empty: 'Belum ada absensi',
  emptyHint: 'Hitung rombongan beserta pendamping sebelum bus berangkat. Bisa tanpa internet.',
  total: '{{presentCount}} dari {{totalCount}}',
  missingCount: '{{total}} belum hadir',
  complete: 'Semua hadir',
  missingFirst: 'Yang belum',
  search: 'Cari nama',
  present: 'Hadir',
  markAll: 'Tandai semua hadir',
  partyPhone: 'Ponsel {{name}}',
  saveFailed: 'Tidak tersimpan. Kosongkan ruang di ponsel, lalu ketuk lagi.',
  delete: 'Hapus absensi',
  deleteTitle: 'Hapus absensi ini?',
  deleteMessage: 'Absensi hanya tersimpan di ponsel ini, jadi tidak bisa dikembalikan.',
};
