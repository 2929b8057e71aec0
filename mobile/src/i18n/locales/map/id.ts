import type { Translation } from '../../Translation';

import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Peta',
  people: 'Anggota',
  search: 'Cari nama',
  showList: 'Lihat daftar',
  locatedCount: '{{located}} dari {{total}} di peta',
  lastSeen: 'terakhir terlihat {{time}}',
  notSharing: 'tidak berbagi lokasi',
  noDirections: 'Belum ada lokasi yang bisa dituju.',
  accuracy: 'Akurasi sekitar {{distance}}',
  byBluetooth: 'Lewat Bluetooth',
  yourHotel: 'Hotel Anda',
  fitEveryone: 'Tampilkan semua',
  centerOnMe: 'Ke lokasi saya',
  distance: {
    metres: '{{value}} m',
    kilometres: '{{value}} km',
    decimalSeparator: ',',
  },
  status: {
    needsHelp: 'Butuh bantuan',
    recent: 'Sedang berbagi',
    stale: 'Lama tidak terlihat',
    notSharing: 'Tidak berbagi lokasi',
  },
  sharing: {
    title: 'Bagikan lokasi saya',
    staffSees: 'Hanya petugas rombongan yang dapat melihatnya',
    everyoneSees: 'Semua anggota rombongan dapat melihatnya',
    unavailable: 'Nonaktif. Dapat diaktifkan selama perjalanan.',
    notification: 'Anda sedang berbagi lokasi',
  },
  blocked: {
    denied: 'Qafila tidak diizinkan memakai lokasi. Anda tetap dapat melihat yang lain.',
    servicesOff: 'Lokasi di ponsel ini nonaktif. Anda tetap dapat melihat yang lain.',
  },
  noPosition: {
    denied: 'Izinkan dahulu lokasi untuk Qafila di pengaturan ponsel.',
    servicesOff: 'Aktifkan dahulu lokasi di ponsel ini.',
    noFix: 'Posisi Anda tidak ditemukan. Coba lagi di luar ruangan.',
  },
  nobody: {
    title: 'Belum ada yang ditampilkan',
    message: 'Anggota tampil di sini setelah ditambahkan biro travel.',
  },
  beforeWindow: {
    title: 'Peta dibuka pada {{date}}',
    message: 'Lokasi baru dibagikan mulai tiga hari sebelum {{tour}} berangkat.',
  },
  noTour: {
    title: 'Peta dibuka saat perjalanan Anda',
    message: 'Selama perjalanan, peta menunjukkan jalan ke pembimbing dan hotel Anda.',
    ended: 'Perjalanan terakhir Anda telah selesai, jadi lokasi tidak lagi dibagikan.',
  },
  city: {
    makkah: 'Makkah',
    madinah: 'Madinah',
  },
  pin: {
    drop: 'Tandai di peta',
    hint: 'Ketuk tempatnya di peta.',
    label: 'Tempat yang dipilih',
    confirm: 'Gunakan tempat ini',
    myPosition: 'Posisi saya',
  },
};
