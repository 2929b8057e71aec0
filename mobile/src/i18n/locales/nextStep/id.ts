import type { Translation } from '../../Translation';

import type { en } from './en';

export const id: Translation<typeof en> = {
  invitation: {
    question: 'Bekerja di biro?',
    action: 'Masukkan kode',
  },
  setup: {
    title: 'Siapa yang akan membimbing?',
    invitationHint: 'Kirim kode ke setiap pembimbing',
    phoneHint: 'Agar Anda sendiri bisa membimbing',
  },
  missingStaff: {
    message: 'Paket ini belum punya pembimbing yang bisa dihubungi jemaah.',
    action: 'Tugaskan pembimbing',
  },
  scanPassport: 'Pindai paspor',
  approvedFor: 'Disetujui: {{tour}}',
  lastTour: 'Perjalanan terakhir Anda',
  openAnnouncement: 'Buka',
};
