import type { Translation } from '../../Translation';

import type { en } from './en';

export const ar: Translation<typeof en> = {
  required: 'هذا الحقل مطلوب.',
  invalid: 'القيمة غير صحيحة.',
  invalidCharacters: 'يحتوي النص على رمز لا يمكن حفظه. أعد كتابته.',
  invalidNumber: 'أدخل عددًا بالأرقام فقط.',
  invalidDate: 'اختر تاريخًا صحيحًا.',
  invalidTime: 'اختر وقتًا صحيحًا.',
  invalidEmail: 'يبدو أن البريد الإلكتروني غير مكتمل.',
  invalidCode: 'يتكون الرمز من {{limit}} حرفًا ورقمًا.',
  invalidPhone: 'أدخل رقم الهاتف كاملًا مع رمز الدولة.',
  invalidIdentifier: 'أدخل بريدًا إلكترونيًا أو رقم هاتف مع رمز الدولة.',
  invalidDocumentNumber: 'استخدم الحروف اللاتينية والأرقام فقط.',
  tooShort: 'الحد الأدنى لعدد الأحرف {{limit}}.',
  tooLong: 'الحد الأقصى لعدد الأحرف {{limit}}.',
  tooSmall: 'أدخل {{limit}} أو أكثر.',
  tooLarge: 'أدخل {{limit}} أو أقل.',
  endBeforeStart: 'لا يمكن أن يسبق البداية.',
  dateInPast: 'هذا التاريخ قد مضى.',
  tourTooLong: 'أقصى مدة للرحلة {{limit}} يومًا.',
  incompleteCoordinates: 'أدخل الرقمين معًا أو اتركهما فارغين.',
};
