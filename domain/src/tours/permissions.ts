import type { Membership } from './types';

const isStaff = ({ role }: Membership): boolean => role !== 'pilgrim';
const isAdmin = ({ role }: Membership): boolean => role === 'admin';

const PERMISSION_RULES = {
  readContent: () => true,
  editContent: isStaff,
  /** Delete a group message, see every member on the map, read the roster. */
  superviseMembers: isStaff,
  readRequests: isStaff,
  decideRequests: (membership) => isAdmin(membership) || membership.role === 'leader',
  reviewDocuments: (membership) => isAdmin(membership) || (isStaff(membership) && membership.canReviewDocs),
  /** Edit the tour's fields, publish, close, assign staff, cancel an approved request. */
  manageTour: isAdmin,
} satisfies Record<string, (membership: Membership) => boolean>;

export type TourPermission = keyof typeof PERMISSION_RULES;

export function hasTourPermission(membership: Membership, permission: TourPermission): boolean {
  return PERMISSION_RULES[permission](membership);
}
