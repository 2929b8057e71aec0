import type { MemberTour, SharedFile } from '@qafila/domain';

/** A reviewer can open every traveller's files, but only the group's files stay on a staff phone. */
export function isSavedOffline({ travellerId }: SharedFile, { membership }: MemberTour): boolean {
  return travellerId === null || membership.role === 'pilgrim';
}
