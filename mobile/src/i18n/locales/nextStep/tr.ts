import type { Translation } from '../../Translation';

import type { en } from './en';

export const tr: Translation<typeof en> = {
  invitation: {
    question: 'Acente görevlisi misiniz?',
    action: 'Kodunuzu girin',
  },
  setup: {
    title: 'Turlarınıza kim rehberlik edecek?',
    invitationHint: 'Her rehbere bir kod gönderin',
    phoneHint: 'Kendiniz rehberlik etmek için',
  },
  missingStaff: {
    message: 'Bu turda umrecilerin arayabileceği bir rehber henüz yok.',
    action: 'Rehber ata',
  },
  scanPassport: 'Pasaport tara',
  approvedFor: 'Onaylandı: {{tour}}',
  lastTour: 'Son turunuz',
  openAnnouncement: 'Aç',
};
