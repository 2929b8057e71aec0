import type { Locale, DocumentState } from '@qafila/domain';

interface ManifestText {
  /** Excel splits on semicolons in the regions that write a decimal comma. */
  delimiter: string;
  /** In the order of getManifestRow. */
  headers: string[];
  passportStates: Record<DocumentState, string>;
  yes: string;
  no: string;
}

export const MANIFEST_TEXT: Record<Locale, ManifestText> = {
  en: {
    delimiter: ',',
    headers: [
      'Traveller',
      'Booked by',
      'Surname',
      'Given names',
      'Passport number',
      'Nationality',
      'Sex',
      'Date of birth',
      'Expiry date',
      'Passport',
      'Visa',
      'Ticket',
    ],
    passportStates: {
      missing: 'Not sent',
      submitted: 'In review',
      approved: 'Approved',
      rejected: 'Rejected',
      expiring: 'Expires too soon',
    },
    yes: 'Yes',
    no: 'No',
  },
  ar: {
    delimiter: ',',
    headers: [
      'المسافر',
      'صاحب الحجز',
      'اسم العائلة',
      'الاسم',
      'رقم الجواز',
      'الجنسية',
      'الجنس',
      'تاريخ الميلاد',
      'تاريخ الانتهاء',
      'الجواز',
      'التأشيرة',
      'التذكرة',
    ],
    passportStates: {
      missing: 'لم يُرسل',
      submitted: 'قيد المراجعة',
      approved: 'مقبول',
      rejected: 'مرفوض',
      expiring: 'صلاحيته غير كافية',
    },
    yes: 'نعم',
    no: 'لا',
  },
  tr: {
    delimiter: ';',
    headers: [
      'Yolcu',
      'Kayıt sahibi',
      'Soyadı',
      'Adı',
      'Pasaport numarası',
      'Uyruk',
      'Cinsiyet',
      'Doğum tarihi',
      'Son geçerlilik',
      'Pasaport',
      'Vize',
      'Bilet',
    ],
    passportStates: {
      missing: 'Gönderilmedi',
      submitted: 'İncelemede',
      approved: 'Onaylandı',
      rejected: 'Reddedildi',
      expiring: 'Süresi yetersiz',
    },
    yes: 'Evet',
    no: 'Hayır',
  },
  id: {
    delimiter: ';',
    headers: [
      'Jemaah',
      'Pemesan',
      'Nama keluarga',
      'Nama depan',
      'Nomor paspor',
      'Kewarganegaraan',
      'Jenis kelamin',
      'Tanggal lahir',
      'Berlaku hingga',
      'Paspor',
      'Visa',
      'Tiket',
    ],
    passportStates: {
      missing: 'Belum dikirim',
      submitted: 'Diperiksa',
      approved: 'Disetujui',
      rejected: 'Ditolak',
      expiring: 'Masa berlaku kurang',
    },
    yes: 'Ya',
    no: 'Tidak',
  },
};
