import type { en } from './en';
import type { Translation } from '../../Translation';

export const id: Translation<typeof en> = {
  OFFLINE: 'Tidak ada internet. Belum ada yang terkirim. Coba lagi saat tersambung.',
  SERVER_UNREACHABLE: 'Server tidak terjangkau',
  VALIDATION_FAILED: 'Periksa kembali kolom yang ditandai.',
  UNAUTHENTICATED: 'Sesi Anda berakhir. Silakan masuk lagi.',
  FORBIDDEN: 'Anda tidak memiliki akses ke sini.',
  NOT_FOUND: 'Ini sudah tidak tersedia.',
  PAYLOAD_TOO_LARGE: 'Ukurannya terlalu besar untuk dikirim.',
  UNSUPPORTED_MEDIA_TYPE: 'Jenis berkas ini tidak dapat digunakan di sini.',
  RATE_LIMITED: 'Terlalu banyak percobaan. Tunggu sebentar, lalu coba lagi.',
  SERVICE_UNAVAILABLE: 'Server sedang sibuk. Coba lagi sebentar lagi.',
  INTERNAL_ERROR: 'Terjadi kesalahan di pihak kami. Silakan coba lagi.',
  INVALID_CREDENTIALS: 'Email, nomor telepon, atau kata sandi salah.',
  IDENTIFIER_TAKEN: 'Email atau nomor telepon ini sudah dipakai akun lain.',
  QUOTA_EXCEEDED: 'Sisa kursi tidak cukup. Masukkan ke daftar tunggu atau tolak permintaan ini.',
  QUOTA_BELOW_APPROVED_COUNT: 'Kursi yang terisi sudah lebih banyak dari angka ini.',
  REQUEST_ALREADY_EXISTS: 'Anda sudah mengajukan permintaan untuk paket ini.',
  REQUEST_STATUS_CONFLICT: 'Permintaan ini sudah diputuskan atau dibatalkan.',
  TOUR_NOT_PUBLISHED: 'Paket ini tidak menerima permintaan.',
  TOUR_FINISHED: 'Perjalanan ini sudah berakhir.',
  PROGRAMME_OUTSIDE_TOUR: 'Ada kegiatan setelah hari terakhir yang baru. Pindahkan atau hapus dahulu.',
  ITEM_LIMIT_EXCEEDED: 'Satu paket memuat paling banyak 1.000 item. Hapus salah satu dahulu.',
  STAFF_PHONE_REQUIRED: 'Petugas perlu nomor telepon di akunnya agar dapat dihubungi jemaah.',
  STAFF_HAS_REQUEST: 'Orang ini mendaftar di paket ini sebagai jemaah. Batalkan atau tolak dahulu.',
};
