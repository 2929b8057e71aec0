import type { TourRole } from '../tours';

import type { Conversation } from './types';

/** A direct chat needs two current members of the tour, at least one of them staff. */
export function canMessageDirectly(senderRole: TourRole, recipientRole: TourRole | null): boolean {
  return recipientRole !== null && (senderRole !== 'pilgrim' || recipientRole !== 'pilgrim');
}

/** A direct chat without messages is listed only for a pilgrim who can write to it. */
export function isConversationListed(
  { kind, peer }: Pick<Conversation, 'kind' | 'peer'>,
  viewerRole: TourRole,
  hasMessages: boolean,
): boolean {
  if (kind === 'group' || hasMessages) return true;
  return viewerRole === 'pilgrim' && canMessageDirectly(viewerRole, peer?.role ?? null);
}
