import type { Translation } from '../../Translation';

import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Tim',
  hint: 'Petugas, undangan, data biro',
  memberCount_other: '{{count}} anggota',
  you: 'Anda',
  noPhone: 'Tanpa nomor telepon',
  footer: 'Untuk menugaskan seseorang, buka paketnya lalu pilih Petugas.',
  agency: {
    edit: 'Ubah data biro',
    name: 'Nama biro',
    phoneHint: 'Jemaah melihat nomor ini di setiap paket.',
  },
  roleHint: {
    staff: 'Bekerja di paket yang Anda tugaskan.',
    admin: 'Mengelola semua paket, dokumen, dan tim.',
    leader: 'Seperti pembimbing, dan memutuskan permintaan bergabung.',
    guide: 'Mengubah jadwal, membuat pengumuman, dan melihat rombongan di peta.',
  },
  code: {
    create: 'Buat kode',
    share: 'Bagikan kode',
    shownOnce: 'Kode ini tidak ditampilkan lagi setelah ditutup.',
  },
  invitation: {
    title: 'Undang rekan',
    lifetime: 'Sekali pakai, berlaku {{hours}} jam',
    instructions:
      'Untuk bergabung: daftar di Qafila dengan nomor telepon, buka Akun, pilih “Gabung tim biro”, lalu masukkan kode ini.',
  },
  reset: {
    title: 'Atur ulang kata sandi',
    message: 'Dengan kode, orang ini dapat membuat kata sandi baru. Sampai saat itu, yang lama tetap berlaku.',
    warning: 'Kode ini membuka akun, termasuk paspor. Berikan hanya jika Anda yakin siapa yang meminta.',
    lifetime: 'Sekali pakai, berlaku {{minutes}} menit',
    instructions: 'Untuk membuat kata sandi baru: buka Qafila, ketuk “Lupa kata sandi?”, lalu masukkan kode ini.',
  },
  removal: {
    action: 'Keluarkan dari tim',
    title: 'Keluarkan {{name}}?',
    message: 'Aksesnya ke paket Anda langsung berakhir dan kode buatannya tidak berlaku lagi. Akunnya tetap ada.',
    done: 'Dikeluarkan dari tim',
  },
  unassign: {
    action: 'Keluarkan dari paket',
    message: 'Tugasnya di paket ini langsung berakhir, tetapi ia tetap di tim Anda.',
    done: 'Dikeluarkan dari paket',
  },
  staff: {
    count: {
      leader_other: '{{count}} ketua',
      guide_other: '{{count}} pembimbing',
    },
    emptyHint: 'Tambahkan petugas agar jemaah tahu siapa yang dihubungi.',
    unassigned: 'Tambah dari tim Anda',
    role: 'Peran di paket ini',
    assign: 'Tambahkan ke paket',
    reviewsDocuments: 'Memeriksa dokumen',
    documentsHint: 'Melihat paspor, serta membagikan visa dan tiket.',
    adminDocumentsHint: 'Selalu aktif untuk admin.',
  },
};
