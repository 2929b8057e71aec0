import type { Locale, RequestStatus } from '@qafila/domain';

export type DecisionStatus = Exclude<RequestStatus, 'pending'>;

export const DECISION_PUSH_TEXT: Record<Locale, Record<DecisionStatus, string>> = {
  en: {
    approved: 'Your request is approved. Welcome to the group.',
    rejected: 'The agency could not accept your request.',
    waitlisted: 'You are on the waitlist.',
    cancelled: 'The agency has cancelled your booking.',
  },
  ar: {
    approved: 'تمت الموافقة على طلبك. أهلًا بك في المجموعة.',
    rejected: 'تعذّر على الوكالة قبول طلبك.',
    waitlisted: 'أنت الآن في قائمة الانتظار.',
    cancelled: 'ألغت الوكالة حجزك.',
  },
  tr: {
    approved: 'Başvurunuz onaylandı. Kafileye hoş geldiniz.',
    rejected: 'Acente başvurunuzu kabul edemedi.',
    waitlisted: 'Yedek listeye alındınız.',
    cancelled: 'Acente kaydınızı iptal etti.',
  },
  id: {
    approved: 'Permintaan Anda disetujui. Selamat bergabung dengan rombongan.',
    rejected: 'Biro travel tidak dapat menerima permintaan Anda.',
    waitlisted: 'Anda masuk daftar tunggu.',
    cancelled: 'Biro travel membatalkan pendaftaran Anda.',
  },
};
