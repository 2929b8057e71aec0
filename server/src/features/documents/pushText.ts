import type { Locale, ReviewedStatus } from '@qafila/domain';

export const REVIEW_PUSH_TEXT: Record<Locale, Record<ReviewedStatus, string>> = {
  en: { approved: 'Your document is approved.', rejected: 'Please send your document again. Tap to see why.' },
  ar: { approved: 'تمت الموافقة على وثيقتك.', rejected: 'يرجى إرسال وثيقتك مرة أخرى. اضغط لمعرفة السبب.' },
  tr: { approved: 'Belgeniz onaylandı.', rejected: 'Lütfen belgenizi yeniden gönderin. Nedenini görmek için dokunun.' },
  id: {
    approved: 'Dokumen Anda disetujui.',
    rejected: 'Mohon kirim ulang dokumen Anda. Ketuk untuk melihat alasannya.',
  },
};
