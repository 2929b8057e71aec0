import type { RosterParty } from '@qafila/domain';

interface AttendanceCount {
  presentCount: number;
  missingCount: number;
  totalCount: number;
}

/** Ignores an id in `presentIds` whose traveller has left the roster. */
export function countAttendance(parties: RosterParty[], presentIds: ReadonlySet<string>): AttendanceCount {
  const travellers = parties.flatMap((party) => party.travellers);
  const presentCount = travellers.filter(({ id }) => presentIds.has(id)).length;
  return { presentCount, missingCount: travellers.length - presentCount, totalCount: travellers.length };
}
