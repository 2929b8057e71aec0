import type { Locale, SharedFileKind } from '@qafila/domain';

/** Names the kind only, because a title can hold a name or a visa number. */
export const SHARED_FILE_PUSH_TEXT: Record<Locale, Record<SharedFileKind, string>> = {
  en: { visa: 'Your visa is ready.', ticket: 'Your ticket is ready.', other: 'Your agency has shared a new file.' },
  ar: { visa: 'تأشيرتك جاهزة.', ticket: 'تذكرتك جاهزة.', other: 'شاركت الوكالة ملفًا جديدًا.' },
  tr: { visa: 'Vizeniz hazır.', ticket: 'Biletiniz hazır.', other: 'Acenteniz yeni bir dosya paylaştı.' },
  id: { visa: 'Visa Anda sudah siap.', ticket: 'Tiket Anda sudah siap.', other: 'Biro travel membagikan berkas baru.' },
};
