import type { Translation } from '../../Translation';

import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Umrahku',
  greeting: 'Assalamualaikum, {{name}}',
  openTrip: 'Buka perjalanan saya',
  switchTour: 'Ganti perjalanan',
  ofTotal: 'dari {{total}}',
  startsTomorrow: 'Mulai besok',
  startsIn_other: 'Mulai {{count}} hari lagi',
  ended: 'Perjalanan selesai',
  comingUp: 'Akan datang',
  next: 'Berikutnya',
  directionsTo: 'Petunjuk arah ke {{name}}',
  notAddedYet: 'Akan tampil di sini begitu ditambahkan petugas.',
  noPrayers: 'Belum ada doa',
  section: {
    today: 'Hari ini',
    hotel: 'Hotel',
    transport: 'Transportasi',
    prayers: 'Doa',
    staff: 'Petugas',
  },
  empty: {
    title: 'Tidak ada perjalanan aktif',
    notApproved: 'Jadwal, hotel, dan penerbangan Anda tampil di sini setelah biro menyetujui permintaan Anda.',
    beforeWindow: 'Perjalanan otomatis tampil di sini tiga hari sebelum dimulai.',
  },
  countdown: {
    now: 'sekarang',
    duration: '{{duration}} lagi',
    days_other: '{{count}} hari lagi',
  },
  announcements: {
    title: 'Pengumuman',
    moreUnread: '+{{total}} baru',
    unread: 'Baru',
    empty: 'Belum ada pengumuman',
    emptyHint: 'Kabar dari petugas tampil di sini dan dikirim sebagai notifikasi.',
  },
  programme: {
    title: 'Jadwal',
    today: 'Jadwal hari ini',
    allDays: 'Semua hari',
    showEarlier: 'Tampilkan {{total}} sebelumnya',
    emptyDay: 'Tidak ada kegiatan pada hari ini.',
    empty: 'Belum ada jadwal',
    welcomeHome: 'Selamat tiba di rumah',
    farewell: 'Semoga umrah Anda mabrur.',
  },
  hotel: {
    stayingNow: 'Sedang menginap',
    checkIn: 'Check-in',
    checkOut: 'Check-out',
    earlier: 'Sebelumnya',
    empty: 'Belum ada hotel',
  },
  transport: {
    localTimes: 'Waktu setempat',
    route: '{{from}} ke {{to}}',
    underWay: 'Dalam perjalanan',
    completed: 'Selesai',
    empty: 'Belum ada transportasi',
  },
  staff: {
    call: 'Telepon',
    message: 'Kirim pesan',
    empty: 'Belum ada pembimbing',
    emptyHint: 'Sementara itu, hubungi biro travel.',
  },
};
