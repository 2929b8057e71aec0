import { isPositionStale, sortNewestFirst, type LocationPing, type Position, type VisibleMember } from '@qafila/domain';

import type { TrackedHelpAlert } from '../Help/trackHelpAlerts';

/** In the order of the list's sections. */
export const PERSON_STATUSES = ['needsHelp', 'recent', 'stale', 'notSharing'] as const;

export type PersonStatus = (typeof PERSON_STATUSES)[number];

export interface MapPerson extends VisibleMember {
  status: PersonStatus;
  /** The newer of the last ping and the open alert's position. */
  position: (Position & Pick<LocationPing, 'via'>) | undefined;
  alert: TrackedHelpAlert | undefined;
}

function getPositionStatus(position: Position | undefined, now: Date): PersonStatus {
  if (!position) return 'notSharing';
  return isPositionStale(position, now) ? 'stale' : 'recent';
}

/** Sorted by status, and otherwise in the order of `members`. */
export function getMapPeople(
  members: VisibleMember[],
  lastPings: Map<string, LocationPing>,
  alerts: TrackedHelpAlert[],
  now: Date,
): MapPerson[] {
  const people = members.map((member): MapPerson => {
    const alert = alerts.find(({ raise }) => raise.requesterId === member.userId);
    const alertPosition = alert?.raise.position ? { ...alert.raise.position, via: alert.raise.via } : undefined;
    const [position] = sortNewestFirst(
      [lastPings.get(member.userId), alertPosition].filter((item) => item !== undefined),
    );
    return { ...member, position, alert, status: alert ? 'needsHelp' : getPositionStatus(position, now) };
  });
  // An admin who is neither assigned nor sharing is at the office, and not missing from the group.
  const travellingPeople = people.filter(({ role, status }) => role !== 'admin' || status !== 'notSharing');
  return PERSON_STATUSES.flatMap((status) => travellingPeople.filter((person) => person.status === status));
}
