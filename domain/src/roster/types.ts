import type { Traveller } from '../travellers';

export interface RoomAssignment {
  hotelId: string;
  /** Free text, since a party may have several rooms: `412, 414`. */
  roomNumber: string;
}

/** The travellers of one approved request. `userId`, `fullName` and `phone` are the account holder's. */
export interface RosterParty {
  userId: string;
  fullName: string;
  phone: string | null;
  /** The note of the join request. */
  note: string;
  /** The account holder is first. */
  travellers: Traveller[];
  rooms: RoomAssignment[];
}
