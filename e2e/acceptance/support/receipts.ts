import type { TestUser } from '@qafila/dev/testing';
import { fetchReceiptSummaries } from '@qafila/dev/testing/guideFixtures';
import type { Announcement } from '@qafila/domain';
import { openAccountDatabase } from '@qafila/mobile/src/db/accountDatabase';
import { hasAnnouncementReceipt } from '@qafila/mobile/src/services/local/announcementReceiptStore';
import { waitFor } from '@testing-library/react-native';

import type { Phone } from './startPhone';

export function waitForLocalReceipt(phone: Phone, pilgrim: TestUser, announcement: Announcement): Promise<void> {
  const database = openAccountDatabase(phone.device.services.sqlite, pilgrim.id);
  return waitFor(() => expect(hasAnnouncementReceipt(database, announcement.id)).toBe(true));
}

export function waitForServerReceipt(staff: TestUser, pilgrim: TestUser, announcement: Announcement): Promise<void> {
  return waitFor(async () => {
    const summaries = await fetchReceiptSummaries(staff, { id: announcement.tourId });
    const summary = summaries.find(({ announcementId }) => announcementId === announcement.id);
    expect(summary.unseenUserIds).not.toContain(pilgrim.id);
  });
}
