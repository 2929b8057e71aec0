import type { RosterParty, Traveller } from '@qafila/domain';

/** Either the missing or the present travellers of one party. */
export interface TravellerGroup {
  key: string;
  party: RosterParty;
  travellers: Traveller[];
  /** The travellers' status at the time of grouping. */
  status: 'missing' | 'present';
}

/** Returns the missing groups and then the present ones, each in the order of `parties`. */
export function groupMissingFirst(parties: RosterParty[], presentIds: ReadonlySet<string>): TravellerGroup[] {
  const getStatus = ({ id }: Traveller): TravellerGroup['status'] => (presentIds.has(id) ? 'present' : 'missing');

  function createGroups(status: TravellerGroup['status']): TravellerGroup[] {
    return parties.map((party) => ({
      key: `${status}/${party.userId}`,
      party,
      travellers: party.travellers.filter((traveller) => getStatus(traveller) === status),
      status,
    }));
  }

  return [...createGroups('missing'), ...createGroups('present')].filter(({ travellers }) => travellers.length > 0);
}
