/** The person in one approved seat. */
export interface Traveller {
  id: string;
  tourId: string;
  /** The account holder, who manages the whole party. */
  userId: string;
  accountHolderName: string;
  /** 0 for the account holder, 1 to 5 for the companions. */
  seatIndex: number;
  /** Null for a companion who has no name yet. */
  fullName: string | null;
}
