import type { Translation } from '../../Translation';

import type { en } from './en';

export const tr: Translation<typeof en> = {
  title: 'Yoklama',
  start: 'Yoklama başlat',
  startHint: 'Bu telefonda kalır.',
  startCounting: 'Saymaya başla',
  titleField: 'Başlık',
  suggestion: {
    bus: 'Otobüste',
    lobby: 'Otel lobisi',
    airport: 'Havalimanı',
  },
  empty: 'Henüz yoklama yok',
  emptyHint: 'Otobüs kalkmadan refakatçiler dahil kafileyi sayın. İnternetsiz çalışır.',
  total: '{{presentCount}} / {{totalCount}}',
  missingCount: '{{total}} kişi eksik',
  complete: 'Herkes burada',
  missingFirst: 'Önce eksikler',
  search: 'Ad ile ara',
  present: 'Burada',
  markAll: 'Hepsini işaretle',
  partyPhone: 'Telefon: {{name}}',
  saveFailed: 'Kaydedilemedi. Telefonda yer açıp yeniden dokunun.',
  delete: 'Yoklamayı sil',
  deleteTitle: 'Bu yoklama silinsin mi?',
  deleteMessage: 'Yalnızca bu telefonda saklandığı için geri getirilemez.',
};
