import type { Translation } from '../../Translation';

import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Data Anda',
  subtitle: 'Yang disimpan dan siapa yang melihatnya',
  contact: {
    title: 'Nama dan kontak',
    body: 'Petugas paket yang Anda daftari melihat nama, telepon, dan email Anda. Jemaah lain hanya melihat nama Anda. Jemaah dapat melihat dan menelepon nomor petugas.',
  },
  documents: {
    title: 'Paspor, visa, dan tiket',
    body: 'Hanya Anda, admin biro, dan petugas yang diizinkan yang dapat membukanya. Semuanya dihapus 90 hari setelah perjalanan berakhir.',
  },
  location: {
    title: 'Lokasi',
    body: 'Dibagikan hanya jika Anda mau, dan hanya di sekitar tanggal perjalanan. Lokasi jemaah hanya dilihat petugas, sedangkan lokasi petugas dilihat seluruh rombongan. Dihapus setelah 7 hari.',
  },
  messages: {
    title: 'Pesan',
    body: 'Semua anggota rombongan melihat obrolan grup. Obrolan pribadi hanya tampil bagi kedua pesertanya. Pesan disimpan di server.',
  },
  phone: {
    title: 'Di ponsel ini',
    body: 'Perjalanan, pesan, berkas, dan hitungan tawaf disimpan di sini agar bisa dipakai tanpa internet. Semuanya dihapus saat Anda keluar.',
  },
  services: {
    title: 'Notifikasi dan laporan gangguan',
    body: 'Notifikasi dikirim lewat Apple atau Google. Jika aplikasi bermasalah, laporan teknis berisi nomor akun dan model ponsel dapat dikirim ke Google. Keduanya tidak memuat data dokumen Anda.',
  },
};
