import type { Tour, TourDuplicationInput } from '@qafila/domain';

import type { HttpClient } from './httpClient';

export async function duplicateTour(http: HttpClient, tourId: string, input: TourDuplicationInput): Promise<Tour> {
  return (await http.post<Tour>(`/tours/${tourId}/duplicate`, input)).data;
}

export async function deleteDraft(http: HttpClient, tourId: string): Promise<void> {
  await http.delete(`/tours/${tourId}`);
}
