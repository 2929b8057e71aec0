import type { Translation } from '../../Translation';

import type { en } from './en';

export const tr: Translation<typeof en> = {
  tagline: 'Umreniz, hep birlikte',
  identifier: 'E-posta veya telefon numarası',
  identifierHint: 'Telefon numaranızı girerseniz rehberiniz sizi arayabilir.',
  password: 'Şifre',
  fullName: 'Ad soyad',
  fullNameHint: 'Pasaportunuzda yazdığı gibi.',
  signIn: 'Giriş yap',
  signUp: 'Kaydol',
  createAccount: 'Hesap oluştur',
  signUpSubtitle: 'Tek hesap tüm ailenize yeter',
  newPassword: 'Yeni şifre',
  codeHint: 'Büyük harf, boşluk ve tire fark etmez.',
  reset: {
    title: 'Şifrenizi mi unuttunuz?',
    askTitle: 'Acentenizden kod isteyin',
    askHint: 'Ofisi arayın ya da rehberinizden aramasını isteyin.',
    enterTitle: 'Kodu aşağıya girin',
    code: 'Acentenin verdiği kod',
    submit: 'Kaydet ve giriş yap',
  },
};
