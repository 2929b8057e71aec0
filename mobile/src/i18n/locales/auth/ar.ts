import type { Translation } from '../../Translation';

import type { en } from './en';

export const ar: Translation<typeof en> = {
  tagline: 'عمرتك مع رفقتك',
  identifier: 'البريد الإلكتروني أو رقم الهاتف',
  identifierHint: 'برقم الهاتف يستطيع مرشدك الاتصال بك.',
  password: 'كلمة المرور',
  fullName: 'الاسم الكامل',
  fullNameHint: 'كما هو في جواز سفرك.',
  signIn: 'تسجيل الدخول',
  signUp: 'إنشاء الحساب',
  createAccount: 'إنشاء حساب',
  signUpSubtitle: 'حساب واحد يكفي لأسرتك كلها',
  newPassword: 'كلمة المرور الجديدة',
  codeHint: 'لا يهم حجم الأحرف ولا المسافات ولا الشرطات.',
  reset: {
    title: 'نسيت كلمة المرور؟',
    askTitle: 'اطلب رمزًا من وكالتك',
    askHint: 'اتصل بالمكتب أو اطلب من مرشدك أن يتصل عنك.',
    enterTitle: 'أدخله في الأسفل',
    code: 'الرمز من الوكالة',
    submit: 'حفظ وتسجيل الدخول',
  },
};
