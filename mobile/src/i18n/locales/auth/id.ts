import type { Translation } from '../../Translation';

import type { en } from './en';

export const id: Translation<typeof en> = {
  tagline: 'Umrah Anda, bersama-sama',
  identifier: 'Email atau nomor telepon',
  identifierHint: 'Dengan nomor telepon, pembimbing dapat menghubungi Anda.',
  password: 'Kata sandi',
  fullName: 'Nama lengkap',
  fullNameHint: 'Sesuai paspor Anda.',
  signIn: 'Masuk',
  signUp: 'Daftar',
  createAccount: 'Buat akun',
  signUpSubtitle: 'Satu akun untuk seluruh keluarga',
  newPassword: 'Kata sandi baru',
  codeHint: 'Huruf besar, spasi, dan tanda hubung tidak berpengaruh.',
  reset: {
    title: 'Lupa kata sandi?',
    askTitle: 'Mintalah kode kepada biro Anda',
    askHint: 'Telepon kantornya, atau minta tolong pembimbing Anda.',
    enterTitle: 'Masukkan di bawah ini',
    code: 'Kode dari biro',
    submit: 'Simpan dan masuk',
  },
};
