import type { en } from './en';
import type { Translation } from '../../Translation';

export const tr: Translation<typeof en> = {
  OFFLINE: 'İnternet yok, hiçbir şey gönderilmedi. Bağlantı gelince tekrar deneyin.',
  SERVER_UNREACHABLE: 'Sunucuya ulaşılamıyor',
  VALIDATION_FAILED: 'Lütfen işaretli alanları kontrol edin.',
  UNAUTHENTICATED: 'Oturumunuz kapandı. Lütfen yeniden giriş yapın.',
  FORBIDDEN: 'Buna erişim yetkiniz yok.',
  NOT_FOUND: 'Bu kayıt artık mevcut değil.',
  PAYLOAD_TOO_LARGE: 'Gönderilemeyecek kadar büyük.',
  UNSUPPORTED_MEDIA_TYPE: 'Bu dosya türü burada kullanılamaz.',
  RATE_LIMITED: 'Çok fazla deneme yapıldı. Biraz bekleyip tekrar deneyin.',
  SERVICE_UNAVAILABLE: 'Sunucu meşgul. Birazdan tekrar deneyin.',
  INTERNAL_ERROR: 'Bizden kaynaklanan bir sorun oluştu. Lütfen tekrar deneyin.',
  INVALID_CREDENTIALS: 'E-posta, telefon numarası veya şifre hatalı.',
  IDENTIFIER_TAKEN: 'Bu e-posta veya telefon numarasıyla bir hesap zaten var.',
  QUOTA_EXCEEDED: 'Yeterli yer kalmadı. Başvuruyu yedeğe alabilir veya reddedebilirsiniz.',
  QUOTA_BELOW_APPROVED_COUNT: 'Bundan daha fazla yer zaten dolu.',
  REQUEST_ALREADY_EXISTS: 'Bu tur için zaten bir başvurunuz var.',
  REQUEST_STATUS_CONFLICT: 'Bu başvuru zaten sonuçlanmış veya iptal edilmiş.',
  TOUR_NOT_PUBLISHED: 'Bu tur başvuru almıyor.',
  TOUR_FINISHED: 'Bu tur sona erdi.',
  PROGRAMME_OUTSIDE_TOUR: 'Programda yeni bitiş gününden sonraya kalan maddeler var. Önce bunları taşıyın veya silin.',
  ITEM_LIMIT_EXCEEDED: 'Bir turda bunlardan en fazla 1.000 tane olabilir. Önce birini silin.',
  STAFF_PHONE_REQUIRED: 'Umrecilerin arayabilmesi için görevlinin hesabında telefon numarası olmalı.',
  STAFF_HAS_REQUEST: 'Bu kişinin bu tura umreci olarak başvurusu var. Önce iptal edin veya reddedin.',
};
