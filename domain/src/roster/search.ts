import { normalizeSearchText } from '../input';
import type { RoomAssignment, RosterParty } from './types';

export function getRoomNumber(rooms: RoomAssignment[], hotelId: string | undefined): string | undefined {
  return rooms.find((room) => room.hotelId === hotelId)?.roomNumber;
}

/**
 * Returns the parties in which one traveller's name, or the room number at `hotelId`, contains every word of
 * `searchText`. Case, diacritics and word order are ignored.
 */
export function searchParties(parties: RosterParty[], searchText: string, hotelId?: string): RosterParty[] {
  const searchWords = normalizeSearchText(searchText).split(' ');

  function isMatch(text: string | null | undefined): boolean {
    const searchKey = normalizeSearchText(text ?? '');
    return searchWords.every((word) => searchKey.includes(word));
  }

  return parties.filter(
    ({ travellers, rooms }) =>
      travellers.some(({ fullName }) => isMatch(fullName)) || isMatch(getRoomNumber(rooms, hotelId)),
  );
}
