import type { Translation } from '../../Translation';

import type { en } from './en';

export const id: Translation<typeof en> = {
  required: 'Wajib diisi.',
  invalid: 'Isian tidak valid.',
  invalidCharacters: 'Ada karakter yang tidak dapat disimpan. Ketik ulang.',
  invalidNumber: 'Masukkan angka saja.',
  invalidDate: 'Pilih tanggal yang valid.',
  invalidTime: 'Pilih waktu yang valid.',
  invalidEmail: 'Alamat email ini tampaknya belum lengkap.',
  invalidCode: 'Kode terdiri dari {{limit}} huruf dan angka.',
  invalidPhone: 'Masukkan nomor telepon lengkap dengan kode negara.',
  invalidIdentifier: 'Masukkan alamat email, atau nomor telepon dengan kode negara.',
  invalidDocumentNumber: 'Gunakan hanya huruf A sampai Z dan angka.',
  tooShort: 'Gunakan minimal {{limit}} karakter.',
  tooLong: 'Gunakan maksimal {{limit}} karakter.',
  tooSmall: 'Masukkan minimal {{limit}}.',
  tooLarge: 'Masukkan maksimal {{limit}}.',
  endBeforeStart: 'Tidak boleh sebelum waktu mulai.',
  dateInPast: 'Tanggal ini sudah lewat.',
  tourTooLong: 'Perjalanan paling lama {{limit}} hari.',
  incompleteCoordinates: 'Isi kedua angka, atau kosongkan keduanya.',
};
