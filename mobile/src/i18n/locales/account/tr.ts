import type { en } from './en';
import type { Translation } from '../../Translation';

export const tr: Translation<typeof en> = {
  title: 'Hesap',
  signOut: 'Çıkış yap',
  signOutTitle: 'Çıkış yapılsın mı?',
  signOutMessage: 'Kayıtlı seyahat bilgileriniz bu telefondan silinir. Yeniden giriş için internet gerekir.',
};
