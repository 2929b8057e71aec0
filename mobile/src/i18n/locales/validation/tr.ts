import type { Translation } from '../../Translation';

import type { en } from './en';

export const tr: Translation<typeof en> = {
  required: 'Lütfen doldurun.',
  invalid: 'Bu değer geçerli değil.',
  invalidCharacters: 'Kaydedilemeyen bir karakter içeriyor. Lütfen yeniden yazın.',
  invalidNumber: 'Yalnızca rakamlarla bir sayı girin.',
  invalidDate: 'Geçerli bir tarih seçin.',
  invalidTime: 'Geçerli bir saat seçin.',
  invalidEmail: 'Bu e-posta adresi eksik görünüyor.',
  invalidCode: 'Kod {{limit}} harf ve rakamdan oluşur.',
  invalidPhone: 'Telefon numarasını ülke koduyla birlikte girin.',
  invalidIdentifier: 'Bir e-posta adresi ya da ülke koduyla telefon numarası girin.',
  invalidDocumentNumber: 'Yalnızca A–Z harflerini ve rakamları kullanın.',
  tooShort: 'En az {{limit}} karakter kullanın.',
  tooLong: 'En fazla {{limit}} karakter kullanın.',
  tooSmall: 'En az {{limit}} girin.',
  tooLarge: 'En fazla {{limit}} girin.',
  endBeforeStart: 'Başlangıçtan önce olamaz.',
  dateInPast: 'Bu tarih geçmişte kaldı.',
  tourTooLong: 'Bir tur en fazla {{limit}} gün sürebilir.',
  incompleteCoordinates: 'İki sayıyı da girin ya da ikisini de boş bırakın.',
};
