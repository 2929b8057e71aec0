import { hasTourPermission } from '@qafila/domain';

import type { TourMembership } from '../features/membership/queries';

/** Every socket of one user. */
export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

/** Every member of a tour. */
export function getTourRoom(tourId: string): string {
  return `tour:${tourId}`;
}

/** A tour's assigned staff and its agency's admins. */
export function getStaffRoom(tourId: string): string {
  return `staff:${tourId}`;
}

export function getAllowedRooms(userId: string, memberships: TourMembership[]): string[] {
  const staffMemberships = memberships.filter((membership) => hasTourPermission(membership, 'superviseMembers'));
  return [
    getUserRoom(userId),
    ...memberships.map(({ tourId }) => getTourRoom(tourId)),
    ...staffMemberships.map(({ tourId }) => getStaffRoom(tourId)),
  ];
}
