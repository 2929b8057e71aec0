import type { AnnouncementReceipt, ReceiptSummary } from '@qafila/domain';
import type { TFunction } from 'i18next';

export function getSeenCount({ recipientCount, unseenUserIds }: ReceiptSummary): number {
  return recipientCount - unseenUserIds.length;
}

/** Seen by 19 of 23 */
export function formatSeenBy(t: TFunction, summary: ReceiptSummary): string {
  return t('receipts.seenBy', { seenCount: getSeenCount(summary), totalCount: summary.recipientCount });
}

export function applyReceipt(summary: ReceiptSummary, receipt: AnnouncementReceipt): ReceiptSummary {
  if (summary.announcementId !== receipt.announcementId) return summary;
  return { ...summary, unseenUserIds: summary.unseenUserIds.filter((userId) => userId !== receipt.userId) };
}
