import type {
  MemberTour,
  Page,
  Tour,
  TourDetail,
  TourFilter,
  TourFilterOptions,
  TourInput,
  TourSummary,
} from '@qafila/domain';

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

export async function fetchMemberTours(http: HttpClient): Promise<MemberTour[]> {
  return (await http.get<Page<MemberTour>>('/me/tours')).data.items;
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
