import type { Translation } from '../../Translation';

import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Kirim lewat Bluetooth',
  description: 'Tanpa internet, ponsel rombongan di sekitar meneruskan pesan, lokasi, dan permintaan bantuan.',
  noPeers: 'Siap. Saat ini tidak ada ponsel rombongan di sekitar.',
  peerCount_other: 'Ada {{count}} ponsel rombongan di sekitar.',
  status: {
    starting: 'Memulai Bluetooth…',
    disabled: 'Nonaktif. Kiriman Anda menunggu internet.',
    noActiveTour: 'Aktif sendiri tiga hari sebelum perjalanan Anda.',
    missingKeys: 'Sambungkan ke internet sekali untuk menyiapkannya.',
    unsupported: 'Ponsel ini tidak bisa mengirim lewat Bluetooth. Fitur lain tetap berjalan.',
    poweredOff: 'Nyalakan Bluetooth untuk menjangkau ponsel rombongan di sekitar.',
    permissionDenied: 'Izinkan Qafila memakai Bluetooth di pengaturan ponsel.',
    locationOff: 'Nyalakan Lokasi. Ponsel ini memerlukannya untuk menemukan ponsel rombongan di sekitar.',
    failed: 'Bluetooth gagal dimulai. Matikan lalu nyalakan lagi sakelar ini.',
  },
  internetOnly: {
    image: 'Foto menunggu internet.',
    longText: 'Terlalu panjang untuk Bluetooth. Menunggu internet.',
  },
  banner: {
    offline: 'Tidak ada internet. {{status}}',
    unreachable: 'Server tidak terjangkau. {{status}}',
  },
};
