import type { Announcement, Hotel, Page, ReceiptSummary, Tour } from '@qafila/domain';

import { readBody, type TestResponse } from './TestApi';
import type { TestUser } from './userFixtures';

export function setRoom(staff: TestUser, pilgrim: TestUser, hotel: Hotel, roomNumber: string): Promise<TestResponse> {
  return staff.put(`/tours/${hotel.tourId}/roster/${pilgrim.id}/rooms/${hotel.id}`, { roomNumber });
}

export function reportReceipts(pilgrim: TestUser, announcements: Pick<Announcement, 'id'>[]): Promise<TestResponse> {
  return pilgrim.post('/me/announcement-receipts', { announcementIds: announcements.map(({ id }) => id) });
}

export async function fetchReceiptSummaries(staff: TestUser, tour: Pick<Tour, 'id'>): Promise<ReceiptSummary[]> {
  return (await readBody<Page<ReceiptSummary>>(staff.get(`/tours/${tour.id}/announcement-receipts`))).items;
}
