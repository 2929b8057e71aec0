import type { HelpEvent, HelpEventInput, LocationPing, Page, PingInput, VisibleMember } from '@qafila/domain';

import type { HttpClient } from './httpClient';

export async function fetchVisibleMembers(http: HttpClient, tourId: string): Promise<VisibleMember[]> {
  return (await http.get<Page<VisibleMember>>(`/tours/${tourId}/members`)).data.items;
}

export async function fetchLastPings(http: HttpClient, tourId: string): Promise<LocationPing[]> {
  return (await http.get<Page<LocationPing>>(`/tours/${tourId}/locations`)).data.items;
}

export async function fetchHelpEvents(http: HttpClient, tourId: string): Promise<HelpEvent[]> {
  return (await http.get<Page<HelpEvent>>(`/tours/${tourId}/help-events`)).data.items;
}

export async function postHelpEvent(http: HttpClient, input: HelpEventInput): Promise<HelpEvent> {
  return (await http.post<HelpEvent>('/help-events', input)).data;
}

export async function uploadPings(http: HttpClient, tourId: string, pings: PingInput[]): Promise<void> {
  await http.post(`/tours/${tourId}/pings`, { pings });
}
