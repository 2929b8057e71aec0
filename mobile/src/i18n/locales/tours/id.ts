import type { Translation } from '../../Translation';

import type { en } from './en';

export const id: Translation<typeof en> = {
  tab: 'Paket',
  title: 'Pilih umrah Anda',
  browse: 'Lihat paket',
  anyCity: 'Semua kota',
  allMonths: 'Semua bulan',
  departureCity: 'Kota keberangkatan',
  fromCity: 'Dari {{city}}',
  seatsLeft_other: 'Sisa {{count}} kursi',
  seatsTaken: '{{taken}} dari {{quota}} terisi',
  showMore: 'Tampilkan paket lain',
  hotels: 'Hotel',
  itinerary: 'Rencana perjalanan',
  agency: 'Biro travel',
  notAnnounced: 'Akan diumumkan',
  empty: {
    title: 'Belum ada paket yang diterbitkan.',
    message: 'Paket baru muncul di sini begitu diterbitkan biro travel.',
    action: 'Periksa lagi',
  },
  noMatch: {
    title: 'Tidak ada paket yang cocok',
    message: 'Coba bulan atau kota keberangkatan lain.',
    action: 'Tampilkan semua paket',
  },
  unavailable: {
    full: 'Paket ini sudah penuh.',
    closed: 'Biro travel telah menutup pendaftaran paket ini.',
    draft: 'Paket ini belum diterbitkan.',
    active: 'Perjalanan ini sudah dimulai.',
    finished: 'Perjalanan ini sudah berakhir.',
  },
};
