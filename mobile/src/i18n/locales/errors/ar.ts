import type { en } from './en';
import type { Translation } from '../../Translation';

export const ar: Translation<typeof en> = {
  OFFLINE: 'لا يوجد إنترنت، ولم يُرسل شيء. حاول عند عودة الاتصال.',
  SERVER_UNREACHABLE: 'تعذّر الوصول إلى الخادم',
  VALIDATION_FAILED: 'يُرجى مراجعة الحقول المحددة.',
  UNAUTHENTICATED: 'تم تسجيل خروجك. يُرجى تسجيل الدخول من جديد.',
  FORBIDDEN: 'ليست لديك صلاحية لهذا.',
  NOT_FOUND: 'لم يعد هذا متاحًا.',
  PAYLOAD_TOO_LARGE: 'الحجم أكبر من أن يُرسل.',
  UNSUPPORTED_MEDIA_TYPE: 'لا يمكن استخدام هذا النوع من الملفات هنا.',
  RATE_LIMITED: 'محاولات كثيرة. انتظر قليلًا ثم حاول مجددًا.',
  SERVICE_UNAVAILABLE: 'الخادم مشغول. حاول بعد قليل.',
  INTERNAL_ERROR: 'حدث خطأ من جهتنا. يُرجى المحاولة مرة أخرى.',
  INVALID_CREDENTIALS: 'البريد أو رقم الهاتف أو كلمة المرور غير صحيحة.',
  IDENTIFIER_TAKEN: 'هذا البريد أو رقم الهاتف مستخدم في حساب آخر.',
  QUOTA_EXCEEDED: 'المقاعد المتبقية لا تكفي. يمكنك وضع الطلب في قائمة الانتظار أو رفضه.',
  QUOTA_BELOW_APPROVED_COUNT: 'المقاعد المحجوزة أكثر من هذا العدد.',
  REQUEST_ALREADY_EXISTS: 'لديك طلب لهذه الرحلة بالفعل.',
  REQUEST_STATUS_CONFLICT: 'تم البتّ في هذا الطلب أو إلغاؤه من قبل.',
  TOUR_NOT_PUBLISHED: 'هذه الرحلة لا تستقبل طلبات.',
  TOUR_FINISHED: 'انتهت هذه الرحلة.',
  PROGRAMME_OUTSIDE_TOUR: 'في البرنامج فقرات بعد اليوم الأخير الجديد. انقلها أو احذفها أولًا.',
  ITEM_LIMIT_EXCEEDED: 'الحد الأقصى 1000 عنصر للرحلة. احذف عنصرًا أولًا.',
  STAFF_PHONE_REQUIRED: 'يحتاج المشرف إلى رقم هاتف في حسابه ليتصل به المعتمرون.',
  STAFF_HAS_REQUEST: 'لهذا الشخص طلب انضمام إلى الرحلة بصفته معتمرًا. ألغِه أو ارفضه أولًا.',
};
