import { getTourRoom, getUserRoom } from '../../realtime/rooms';
import type { ConversationAccess } from '../conversations/queries';

/** `access` is that of `userId`. The rooms already follow membership, so a conversation needs none of its own. */
export function getConversationRooms({ kind, tourId, peerId }: ConversationAccess, userId: string): string[] {
  if (kind === 'group') return [getTourRoom(tourId)];
  return (peerId ? [userId, peerId] : [userId]).map(getUserRoom);
}
