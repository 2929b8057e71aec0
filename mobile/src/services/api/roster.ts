import type { Page, RoomAssignment, RoomInput, RosterParty } from '@qafila/domain';

import type { HttpClient } from './httpClient';

export interface RoomKey {
  tourId: string;
  userId: string;
  hotelId: string;
}

export async function fetchRoster(http: HttpClient, tourId: string): Promise<RosterParty[]> {
  return (await http.get<Page<RosterParty>>(`/tours/${tourId}/roster`)).data.items;
}

export async function fetchOwnRooms(http: HttpClient, tourId: string): Promise<RoomAssignment[]> {
  return (await http.get<Page<RoomAssignment>>(`/me/tours/${tourId}/rooms`)).data.items;
}

export async function saveRoom(
  http: HttpClient,
  { tourId, userId, hotelId }: RoomKey,
  input: RoomInput,
): Promise<void> {
  await http.put(`/tours/${tourId}/roster/${userId}/rooms/${hotelId}`, input);
}
