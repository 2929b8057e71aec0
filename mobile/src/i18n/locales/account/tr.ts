import type { Translation } from '../../Translation';

import type { en } from './en';

export const tr: Translation<typeof en> = {
  title: 'Hesap',
  signOut: 'Çıkış yap',
  signOutTitle: 'Çıkış yapılsın mı?',
  signOutMessage: 'Kayıtlı seyahat bilgileriniz bu telefondan silinir. Yeniden giriş için internet gerekir.',
  missingPhone: {
    message: 'Bir turda görev almak için umrecilerin arayabileceği bir telefon numaranız olmalı.',
    action: 'Telefon numaramı ekle',
  },
  profile: {
    title: 'Kişisel bilgiler',
    hint: 'Ad, telefon ve e-posta',
    phone: 'Telefon numarası',
    phoneHint: 'Tur sırasında ulaşılabilen bir numara girin.',
    email: 'E-posta',
    emailHint: 'Telefon numaranızla veya e-postanızla giriş yapabilirsiniz.',
    passwordHint: 'Telefon veya e-posta değişikliği için gerekir.',
  },
  password: {
    title: 'Şifreyi değiştir',
    current: 'Mevcut şifre',
    otherPhones: 'Bu telefonda oturumunuz açık kalır, diğer telefonlarda kapanır.',
    changed: 'Şifre değiştirildi',
  },
  join: {
    title: 'Acente ekibine katıl',
    hint: 'Davet kodu olan görevliler için',
    message: 'Bir acentede çalışıyorsanız yöneticinizden davet kodu isteyin. Umrecilerin koda ihtiyacı yoktur.',
    code: 'Davet kodu',
    submit: 'Ekibe katıl',
    done: 'Ekibe hoş geldiniz',
  },
  settings: {
    title: 'Ayarlar',
    hint: 'Dil, bildirimler, gizlilik',
    language: 'Dil',
    restartHint: 'Uygulama yeniden başlar',
    privacy: 'Paylaşım ve gizlilik',
    version: 'Qafila, sürüm {{version}}',
  },
  appearance: {
    title: 'Görünüm',
    system: 'Telefonumla aynı',
    light: 'Açık',
    dark: 'Koyu',
  },
  notifications: {
    title: 'Bildirimler',
    hint: 'Hangi bildirimleri alacağınızı seçin',
    blockedHint: 'Telefon ayarlarında kapalı',
    blocked: 'Bildirimler telefon ayarlarında kapalı. Bir plan değişikliğini kaçırabilirsiniz.',
    footer: 'Kapattıklarınız uygulamada görünmeye devam eder.',
    announcement: {
      title: 'Duyurular',
      hint: 'Haberler ve plan değişiklikleri',
    },
    helpAlert: {
      title: 'Yardım çağrıları',
      hint: 'Yardım istendiğinde veya yola çıktığında',
    },
    directMessage: {
      title: 'Özel mesajlar',
      hint: 'Yalnızca size yazılanlar',
    },
    groupMessage: {
      title: 'Grup mesajları',
      hint: 'Grup sohbetindeki her mesaj',
    },
    requestDecision: {
      title: 'Başvuru sonuçları',
      hint: 'Acente size yanıt verdiğinde',
    },
    documentReview: {
      title: 'Belge kontrolleri',
      hint: 'Pasaport veya kimlik sonucu',
    },
    sharedFile: {
      title: 'Vizeler ve biletler',
      hint: 'Yeni bir dosya hazır olduğunda',
    },
  },
  deletion: {
    title: 'Hesabı sil',
    warning: 'Bu işlem geri alınamaz. Bir tura kayıtlıysanız önce acentenizle görüşün.',
    data: {
      title: 'Verileriniz silinir',
      hint: 'Konumlarınız, fotoğraflarınız, sizin ve refakatçilerinizin pasaport, vize ve biletleri.',
    },
    seats: {
      title: 'Turlarınızdan ayrılırsınız',
      hint: 'Gelecek turlardaki yerleriniz boşa çıkar.',
    },
    messages: {
      title: 'Mesajlarınız kalır',
      hint: 'Artık adınız görünmez.',
    },
    passwordHint: 'Onaylamak için şifrenizi girin.',
    submit: 'Hesabımı kalıcı olarak sil',
    done: 'Hesabınız silindi',
  },
  recovery: {
    title: 'Bir sorun oluştu',
    message: 'Sorun sizden kaynaklanmıyor. Telefonunuzda kayıtlı her şey yerinde.',
    restart: 'Uygulamaya dön',
    resetCache: 'Seyahatimi yeniden indir',
  },
};
