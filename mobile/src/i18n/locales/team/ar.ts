import type { Translation } from '../../Translation';

import type { en } from './en';

export const ar: Translation<typeof en> = {
  title: 'الفريق',
  hint: 'المشرفون والدعوات وبيانات الوكالة',
  memberCount_zero: 'لا أعضاء',
  memberCount_one: 'عضو واحد',
  memberCount_two: 'عضوان',
  memberCount_few: '{{count}} أعضاء',
  memberCount_many: '{{count}} عضوًا',
  memberCount_other: '{{count}} عضو',
  you: 'أنت',
  noPhone: 'بلا رقم هاتف',
  footer: 'لتعيين شخص في رحلة، افتح الرحلة واختر «المشرفون».',
  agency: {
    edit: 'تعديل الوكالة',
    name: 'اسم الوكالة',
    phoneHint: 'يرى المعتمرون هذا الرقم في كل رحلة.',
  },
  roleHint: {
    staff: 'يعمل في الرحلات التي تعيّنه فيها.',
    admin: 'يدير كل الرحلات والمستندات والفريق.',
    leader: 'له صلاحيات المرشد، ويبتّ في طلبات الانضمام.',
    guide: 'يعدّل البرنامج وينشر الإعلانات ويرى المجموعة على الخريطة.',
  },
  code: {
    create: 'إنشاء الرمز',
    share: 'مشاركة الرمز',
    shownOnce: 'لن يظهر هذا الرمز مرة أخرى بعد الإغلاق.',
  },
  invitation: {
    title: 'دعوة زميل',
    lifetime: 'صالح لمرة واحدة خلال {{hours}} ساعة',
    instructions:
      'للانضمام إلى الفريق: أنشئ حسابًا في قافلة برقم هاتفك، ثم افتح «الحساب» واختر «الانضمام إلى فريق وكالة» وأدخل هذا الرمز.',
  },
  reset: {
    title: 'إعادة تعيين كلمة المرور',
    message: 'يتيح الرمز لهذا الشخص اختيار كلمة مرور جديدة، وتبقى القديمة صالحة حتى ذلك الحين.',
    warning: 'الرمز يفتح الحساب بما فيه الجوازات. لا تعطه إلا بعد التأكد من هوية طالبه.',
    lifetime: 'صالح لمرة واحدة خلال {{minutes}} دقيقة',
    instructions: 'لاختيار كلمة مرور جديدة: افتح قافلة واضغط «نسيت كلمة المرور؟» ثم أدخل هذا الرمز.',
  },
  removal: {
    action: 'إزالة من الفريق',
    title: 'إزالة {{name}}؟',
    message: 'سيفقد الوصول إلى رحلاتكم فورًا وتبطل الرموز التي أنشأها، ويبقى له حسابه.',
    done: 'تمت الإزالة من الفريق',
  },
  unassign: {
    action: 'إزالة من الرحلة',
    message: 'ينتهي عمله في هذه الرحلة فورًا ويبقى في فريقكم.',
    done: 'تمت الإزالة من الرحلة',
  },
  staff: {
    count: {
      leader_zero: 'بلا قائد',
      leader_one: 'قائد واحد',
      leader_two: 'قائدان',
      leader_few: '{{count}} قادة',
      leader_many: '{{count}} قائدًا',
      leader_other: '{{count}} قائد',
      guide_zero: 'بلا مرشد',
      guide_one: 'مرشد واحد',
      guide_two: 'مرشدان',
      guide_few: '{{count}} مرشدين',
      guide_many: '{{count}} مرشدًا',
      guide_other: '{{count}} مرشد',
    },
    emptyHint: 'أضف مشرفًا ليعرف المعتمرون بمن يتصلون.',
    unassigned: 'أضف من فريقك',
    role: 'الدور في هذه الرحلة',
    assign: 'إضافة إلى الرحلة',
    reviewsDocuments: 'يراجع المستندات',
    documentsHint: 'يطّلع على الجوازات ويشارك التأشيرات والتذاكر.',
    adminDocumentsHint: 'مفعّل دائمًا للمدير.',
  },
};
