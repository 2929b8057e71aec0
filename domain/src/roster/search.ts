import { matchesSearchText } from '../input';

import type { RoomAssignment, RosterParty } from './types';

export function getRoomNumber(rooms: RoomAssignment[], hotelId: string | undefined): string | undefined {
  return rooms.find((room) => room.hotelId === hotelId)?.roomNumber;
}

/** Returns the parties in which one traveller's name, or the room number at `hotelId`, matches `searchText`. */
export function searchParties(parties: RosterParty[], searchText: string, hotelId?: string): RosterParty[] {
  const isMatch = (text: string | null | undefined): boolean => matchesSearchText(text ?? '', searchText);

  return parties.filter(
    ({ travellers, rooms }) =>
      travellers.some(({ fullName }) => isMatch(fullName)) || isMatch(getRoomNumber(rooms, hotelId)),
  );
}
