import type {
  MemberTour,
  Page,
  Tour,
  TourDetail,
  TourDuplicationInput,
  TourFilter,
  TourFilterOptions,
  TourInput,
  TourSummary,
} from '@qafila/domain';

import { getConditionalRequestConfig } from './getConditionalRequestConfig';
import type { HttpClient } from './httpClient';

export async function fetchTourPage(http: HttpClient, filter: TourFilter): Promise<Page<TourSummary>> {
  return (await http.get<Page<TourSummary>>('/tours', { params: filter })).data;
}

export async function fetchTourFilterOptions(http: HttpClient): Promise<TourFilterOptions> {
  return (await http.get<TourFilterOptions>('/tours/filters')).data;
}

export async function fetchTourDetail(http: HttpClient, tourId: string): Promise<TourDetail> {
  return (await http.get<TourDetail>(`/tours/${tourId}`)).data;
}

export interface MemberTourList {
  tours: MemberTour[];
  etag?: string;
}

/** Returns `cachedList` itself when its ETag is still current. */
export async function fetchMemberTours(http: HttpClient, cachedList?: MemberTourList): Promise<MemberTourList> {
  const response = await http.get<Page<MemberTour>>('/me/tours', getConditionalRequestConfig(cachedList?.etag));
  if (response.status === 304 && cachedList) return cachedList;
  return { tours: response.data.items, etag: response.headers.etag };
}

export async function createTour(http: HttpClient, input: TourInput): Promise<Tour> {
  return (await http.post<Tour>('/tours', input)).data;
}

export async function updateTour(http: HttpClient, tourId: string, input: TourInput): Promise<Tour> {
  return (await http.patch<Tour>(`/tours/${tourId}`, input)).data;
}

export async function publishTour(http: HttpClient, tourId: string): Promise<void> {
  await http.post(`/tours/${tourId}/publish`, {});
}

export async function closeTour(http: HttpClient, tourId: string): Promise<void> {
  await http.post(`/tours/${tourId}/close`, {});
}

export async function duplicateTour(http: HttpClient, tourId: string, input: TourDuplicationInput): Promise<Tour> {
  return (await http.post<Tour>(`/tours/${tourId}/duplicate`, input)).data;
}

export async function deleteDraft(http: HttpClient, tourId: string): Promise<void> {
  await http.delete(`/tours/${tourId}`);
}
