import type { Translation } from '../../Translation';

import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Akun',
  signOut: 'Keluar',
  signOutTitle: 'Keluar dari akun?',
  signOutMessage: 'Data perjalanan dihapus dari ponsel ini. Anda perlu internet untuk masuk lagi.',
  missingPhone: {
    message: 'Untuk membimbing rombongan, Anda perlu nomor telepon agar dapat dihubungi jemaah.',
    action: 'Tambah nomor telepon',
  },
  profile: {
    title: 'Data diri',
    hint: 'Nama, telepon, dan email',
    phone: 'Nomor telepon',
    phoneHint: 'Gunakan nomor yang aktif selama perjalanan.',
    email: 'Email',
    emailHint: 'Anda dapat masuk dengan nomor telepon atau email.',
    passwordHint: 'Diperlukan untuk mengubah nomor telepon atau email.',
  },
  password: {
    title: 'Ubah kata sandi',
    current: 'Kata sandi saat ini',
    otherPhones: 'Anda tetap masuk di sini. Ponsel lain akan dikeluarkan.',
    changed: 'Kata sandi diubah',
  },
  join: {
    title: 'Gabung tim biro',
    hint: 'Untuk petugas yang punya kode undangan',
    message: 'Jika Anda bekerja di biro, mintalah kode undangan kepada adminnya. Jemaah tidak memerlukannya.',
    code: 'Kode undangan',
    submit: 'Gabung ke tim',
    done: 'Selamat bergabung',
  },
  settings: {
    title: 'Pengaturan',
    hint: 'Bahasa, notifikasi, privasi',
    language: 'Bahasa',
    restartHint: 'Aplikasi akan dimulai ulang',
    privacy: 'Berbagi dan privasi',
    version: 'Qafila, versi {{version}}',
  },
  appearance: {
    title: 'Tampilan',
    system: 'Ikuti ponsel',
    light: 'Terang',
    dark: 'Gelap',
  },
  notifications: {
    title: 'Notifikasi',
    hint: 'Pilih yang ingin Anda terima',
    blockedHint: 'Nonaktif di pengaturan ponsel',
    blocked: 'Notifikasi nonaktif di pengaturan ponsel, sehingga perubahan jadwal bisa terlewat.',
    footer: 'Yang Anda matikan tetap muncul di dalam aplikasi.',
    announcement: {
      title: 'Pengumuman',
      hint: 'Kabar dan perubahan jadwal',
    },
    helpAlert: {
      title: 'Permintaan bantuan',
      hint: 'Saat bantuan diminta atau sedang datang',
    },
    directMessage: {
      title: 'Pesan pribadi',
      hint: 'Yang ditujukan hanya kepada Anda',
    },
    groupMessage: {
      title: 'Pesan grup',
      hint: 'Semua pesan di obrolan grup',
    },
    requestDecision: {
      title: 'Keputusan permintaan',
      hint: 'Saat biro menjawab Anda',
    },
    documentReview: {
      title: 'Pemeriksaan dokumen',
      hint: 'Hasil untuk paspor atau identitas',
    },
    sharedFile: {
      title: 'Visa dan tiket',
      hint: 'Saat berkas baru tersedia',
    },
  },
  deletion: {
    title: 'Hapus akun',
    warning: 'Ini tidak dapat dibatalkan. Jika sudah memesan paket, hubungi biro Anda dahulu.',
    data: {
      title: 'Data Anda dihapus',
      hint: 'Lokasi dan foto Anda, serta paspor, visa, dan tiket Anda dan pendamping.',
    },
    seats: {
      title: 'Anda keluar dari rombongan',
      hint: 'Kursi Anda di paket mendatang dilepas.',
    },
    messages: {
      title: 'Pesan Anda tetap ada',
      hint: 'Nama Anda tidak lagi ditampilkan.',
    },
    passwordHint: 'Masukkan kata sandi untuk konfirmasi.',
    submit: 'Hapus akun saya selamanya',
    done: 'Akun Anda telah dihapus',
  },
  recovery: {
    title: 'Terjadi kesalahan',
    message: 'Ini bukan kesalahan Anda. Semua yang tersimpan di ponsel masih ada.',
    restart: 'Kembali ke aplikasi',
    resetCache: 'Unduh ulang perjalanan saya',
  },
};
