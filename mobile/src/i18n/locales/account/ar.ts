import type { en } from './en';
import type { Translation } from '../../Translation';

export const ar: Translation<typeof en> = {
  title: 'الحساب',
  signOut: 'تسجيل الخروج',
  signOutTitle: 'تسجيل الخروج؟',
  signOutMessage: 'ستُحذف رحلتك المحفوظة من هذا الهاتف، وستحتاج إلى الإنترنت لتسجيل الدخول مجددًا.',
};
