/* An audience names the users who share one encryption key. */
import { hasTourPermission, type Membership } from '../tours';

import type { RelayDevice, RelayRecord } from './types';

/** Every member of the tour. */
const TOUR_AUDIENCE = 'tour';

/** One member, and the staff who supervise the tour. */
function getMemberAudience(userId: string): string {
  return `member:${userId}`;
}

function getConversationAudience(conversationId: string): string {
  return `conversation:${conversationId}`;
}

export function getRecordAudience({ kind, payload }: RelayRecord, sender: RelayDevice): string {
  switch (kind) {
    case 'alert':
      return getMemberAudience(payload.requesterId);
    case 'message':
      return getConversationAudience(payload.conversationId);
    case 'ping':
      return sender.isAssignedStaff ? TOUR_AUDIENCE : getMemberAudience(sender.userId);
  }
}

interface AudienceScope {
  userId: string;
  membership: Membership;
  tourMemberIds: string[];
  /** The conversations that the user may read. */
  conversationIds: string[];
}

export function listUserAudiences({ userId, membership, tourMemberIds, conversationIds }: AudienceScope): string[] {
  const memberIds = hasTourPermission(membership, 'superviseMembers') ? tourMemberIds : [userId];
  return [TOUR_AUDIENCE, ...memberIds.map(getMemberAudience), ...conversationIds.map(getConversationAudience)];
}
