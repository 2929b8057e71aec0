import type { en } from './en';
import type { Translation } from '../../Translation';

export const id: Translation<typeof en> = {
  title: 'Akun',
  signOut: 'Keluar',
  signOutTitle: 'Keluar dari akun?',
  signOutMessage: 'Data perjalanan dihapus dari ponsel ini. Anda perlu internet untuk masuk lagi.',
};
