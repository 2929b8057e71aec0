import type { CompanionInput, DocumentInput, IdentityDocument, Locale, Page, TravellerReadiness } from '@qafila/domain';

import type { HttpClient } from './httpClient';

export interface DocumentReview {
  documentId: string;
  action: 'approve' | 'reject';
  reason?: string;
}

export async function fetchReadiness(http: HttpClient, tourId: string): Promise<TravellerReadiness[]> {
  return (await http.get<Page<TravellerReadiness>>(`/tours/${tourId}/readiness`)).data.items;
}

export async function renameCompanion(http: HttpClient, travellerId: string, input: CompanionInput): Promise<void> {
  await http.patch(`/travellers/${travellerId}`, input);
}

export async function fetchDocuments(http: HttpClient, tourId: string): Promise<IdentityDocument[]> {
  return (await http.get<Page<IdentityDocument>>(`/tours/${tourId}/documents`)).data.items;
}

export async function submitDocument(http: HttpClient, tourId: string, input: DocumentInput): Promise<void> {
  await http.post(`/tours/${tourId}/documents`, input);
}

export async function reviewDocument(http: HttpClient, { documentId, action, reason }: DocumentReview): Promise<void> {
  await http.post(`/documents/${documentId}/${action}`, { reason });
}

/** Returns CSV that starts with one byte order mark, which Excel needs and which text decoding may have removed. */
export async function fetchManifest(http: HttpClient, tourId: string, locale: Locale): Promise<string> {
  const { data } = await http.get<string>(`/tours/${tourId}/manifest`, { params: { locale }, responseType: 'text' });
  return data.replace(/^\uFEFF?/, '\uFEFF');
}
