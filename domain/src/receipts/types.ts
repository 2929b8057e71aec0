/** Records that an announcement has been on a pilgrim's screen. */
export interface AnnouncementReceipt {
  tourId: string;
  announcementId: string;
  userId: string;
}

/** The recipients of an announcement are the tour's current pilgrims, one account per party. */
export interface ReceiptSummary {
  announcementId: string;
  recipientCount: number;
  /** The recipients without a receipt. */
  unseenUserIds: string[];
}
