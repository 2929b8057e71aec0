import type { Translation } from '../../Translation';

import type { en } from './en';

export const id: Translation<typeof en> = {
  duplicate: {
    title: 'Gandakan paket',
    hint: 'Paket yang sama di tanggal baru',
    copied: 'Disalin ke tanggal baru',
    copiedHint: 'Jadwal, hotel, transportasi, dan doa. Periksa penerbangan dan harga sebelum menerbitkan.',
    omitted: 'Tidak disalin',
    omittedHint: 'Jemaah, petugas, dokumen, obrolan, dan pengumuman.',
    done: 'Draf baru Anda siap',
  },
  deletion: {
    action: 'Hapus draf',
    title: 'Hapus draf ini?',
    message: 'Jadwal, hotel, transportasi, dan doanya ikut terhapus. Ini tidak dapat dibatalkan.',
  },
};
