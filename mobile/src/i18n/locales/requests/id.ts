import type { Translation } from '../../Translation';

import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Permintaan saya',
  openSummary: '{{total}} menunggu jawaban biro',
  noneOpen: 'Tidak ada yang menunggu jawaban',
  requestToJoin: 'Ajukan ikut',
  companions: 'Pendamping',
  companionsHint: 'Hingga {{limit}} orang bersama Anda',
  note: 'Catatan untuk biro (opsional)',
  seatSummary_other: 'Anda meminta {{count}} kursi.',
  waitlistWarning: 'Sisa kursi kurang dari kebutuhan Anda, jadi Anda mungkin masuk daftar tunggu.',
  send: 'Kirim permintaan',
  sent: 'Permintaan Anda terkirim',
  pendingHint: 'Dikirim {{time}}. Kami kabari begitu biro memutuskan.',
  waitlistedHint: 'Biro dapat menyetujui permintaan Anda saat ada kursi kosong.',
  leavesIn_other: 'Berangkat {{count}} hari lagi',
  status: {
    pending: 'Menunggu',
    waitlisted: 'Daftar tunggu',
    approved: 'Disetujui',
    rejected: 'Ditolak',
    cancelled: 'Dibatalkan',
  },
  empty: {
    title: 'Belum ada permintaan',
    message: 'Pilih paket dan ajukan ikut. Jawabannya dapat dipantau di sini.',
  },
  withdraw: {
    action: 'Batalkan permintaan',
    title: 'Batalkan permintaan ini?',
    message: 'Antrean Anda untuk {{tour}} akan hilang. Anda bisa mengajukan lagi selama kursi tersedia.',
    confirm: 'Ya, batalkan',
    keep: 'Pertahankan permintaan',
  },
  action: {
    approve: 'Setujui',
    reject: 'Tolak',
    waitlist: 'Tunggu',
    cancel: 'Batalkan pendaftaran',
  },
  decided: {
    approve: 'Permintaan disetujui',
    reject: 'Permintaan ditolak',
    waitlist: 'Dipindahkan ke daftar tunggu',
    cancel: 'Permintaan dibatalkan',
  },
  review: {
    title: 'Permintaan ikut',
    sentAt: 'dikirim {{time}}',
    givenReason: 'Alasan: {{reason}}',
    noSeats: 'Tidak ada kursi tersisa.',
    tooFewSeats_other: 'Perlu {{needed}} kursi, tersisa {{count}} saja.',
    readOnly: 'Permintaan diputuskan oleh ketua rombongan atau admin.',
    reason: 'Alasan',
    optionalReason: 'Alasan (opsional)',
    reasonHint: 'Jemaah akan melihat ini.',
    cancelWarning: 'Jemaah dan pendampingnya langsung kehilangan kursi dan akses ke perjalanan ini.',
    submit: {
      reject: 'Tolak permintaan',
      waitlist: 'Pindahkan ke daftar tunggu',
      cancel: 'Batalkan dan kosongkan kursi',
    },
    empty: {
      title: 'Tidak ada permintaan di sini',
      message: 'Permintaan dengan status ini akan tampil di sini.',
    },
  },
};
