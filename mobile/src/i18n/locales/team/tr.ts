import type { Translation } from '../../Translation';

import type { en } from './en';

export const tr: Translation<typeof en> = {
  title: 'Ekip',
  hint: 'Görevliler, davetler, acente bilgileri',
  memberCount_one: '{{count}} üye',
  memberCount_other: '{{count}} üye',
  you: 'Siz',
  noPhone: 'Telefon numarası yok',
  footer: "Birini tura atamak için turu açıp Görevliler'i seçin.",
  agency: {
    edit: 'Acenteyi düzenle',
    name: 'Acente adı',
    phoneHint: 'Umreciler bu numarayı her turda görür.',
  },
  roleHint: {
    staff: 'Atadığınız turlarda çalışır.',
    admin: 'Tüm turları, belgeleri ve ekibi yönetir.',
    leader: 'Rehberin tüm işlerini yapar ve başvuruları sonuçlandırır.',
    guide: 'Programı düzenler, duyuru yapar ve grubu haritada görür.',
  },
  code: {
    create: 'Kod oluştur',
    share: 'Kodu paylaş',
    shownOnce: 'Kapattıktan sonra bu kod yeniden gösterilmez.',
  },
  invitation: {
    title: 'Ekibe davet et',
    lifetime: 'Tek kullanımlık, {{hours}} saat geçerli',
    instructions:
      "Ekibe katılmak için: Qafila'ya telefon numaranızla kaydolun, Hesap'ı açın, “Acente ekibine katıl”ı seçin ve bu kodu girin.",
  },
  reset: {
    title: 'Şifreyi sıfırla',
    message: 'Bu kişi kodla yeni bir şifre belirleyebilir. O zamana kadar eski şifre geçerlidir.',
    warning: 'Kod, pasaportlar dahil hesabı açar. Yalnızca isteyenin kim olduğundan eminseniz verin.',
    lifetime: 'Tek kullanımlık, {{minutes}} dakika geçerli',
    instructions: "Yeni şifre için: Qafila'yı açın, “Şifrenizi mi unuttunuz?” yazısına dokunun ve bu kodu girin.",
  },
  removal: {
    action: 'Ekipten çıkar',
    title: '{{name}} çıkarılsın mı?',
    message: 'Turlarınıza erişimi hemen biter ve oluşturduğu kodlar geçersiz olur. Kendi hesabı kalır.',
    done: 'Ekipten çıkarıldı',
  },
  unassign: {
    action: 'Turdan çıkar',
    message: 'Bu turdaki görevi hemen biter, ekibinizde kalır.',
    done: 'Turdan çıkarıldı',
  },
  staff: {
    count: {
      leader_one: '{{count}} kafile başkanı',
      leader_other: '{{count}} kafile başkanı',
      guide_one: '{{count}} rehber',
      guide_other: '{{count}} rehber',
    },
    emptyHint: 'Umreciler kimi arayacağını bilsin diye birini ekleyin.',
    unassigned: 'Ekibinizden ekleyin',
    role: 'Bu turdaki görevi',
    assign: 'Tura ekle',
    reviewsDocuments: 'Belgeleri inceler',
    documentsHint: 'Pasaportları görür, vize ve biletleri paylaşır.',
    adminDocumentsHint: 'Yöneticiler için her zaman açık.',
  },
};
