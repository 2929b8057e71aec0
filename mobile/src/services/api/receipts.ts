import type { Page, ReceiptSummary } from '@qafila/domain';

import type { HttpClient } from './httpClient';

export async function fetchReceiptSummaries(http: HttpClient, tourId: string): Promise<ReceiptSummary[]> {
  return (await http.get<Page<ReceiptSummary>>(`/tours/${tourId}/announcement-receipts`)).data.items;
}

export async function uploadReceipts(http: HttpClient, announcementIds: string[]): Promise<void> {
  await http.post('/me/announcement-receipts', { announcementIds });
}
