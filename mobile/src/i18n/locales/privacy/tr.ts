import type { Translation } from '../../Translation';

import type { en } from './en';

export const tr: Translation<typeof en> = {
  title: 'Verileriniz',
  subtitle: 'Neler saklanır, kimler görür',
  contact: {
    title: 'Ad ve iletişim bilgileri',
    body: 'Başvurduğunuz turun görevlileri adınızı, telefonunuzu ve e-postanızı görür. Diğer umreciler yalnızca adınızı görür. Umreciler görevlilerin numaralarını görüp arayabilir.',
  },
  documents: {
    title: 'Pasaport, vize ve biletler',
    body: 'Bunları yalnızca siz, acente yöneticileri ve izin verdikleri görevliler açabilir. Tur bittikten 90 gün sonra silinir.',
  },
  location: {
    title: 'Konum',
    body: 'Yalnızca siz isterseniz ve tur tarihleri civarında paylaşılır. Umrecinin konumunu yalnızca görevliler, görevlininkini tüm grup görür. 7 gün sonra silinir.',
  },
  messages: {
    title: 'Mesajlar',
    body: 'Grup sohbetini turdaki herkes görür. Özel sohbet yalnızca iki tarafına gösterilir. Mesajlar sunucuda saklanır.',
  },
  phone: {
    title: 'Bu telefonda',
    body: 'Seyahatiniz, mesajlarınız, dosyalarınız ve tavaf sayımlarınız internetsiz çalışsın diye burada saklanır. Çıkış yapınca silinir.',
  },
  services: {
    title: 'Bildirimler ve hata raporları',
    body: "Bildirimler size Apple veya Google üzerinden ulaşır. Uygulama hata verirse Google'a hesap numaranızı ve telefon modelinizi içeren teknik bir rapor gönderebilir. İkisinde de belge bilgileriniz yer almaz.",
  },
};
