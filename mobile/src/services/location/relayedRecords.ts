/* Shows records that arrived by Bluetooth. The caller has verified their sender and parsed them with their schemas. */
import {
  canSendHelpEvent,
  clampToReceiptTime,
  normalizeHelpEvent,
  type HelpEventInput,
  type PingInput,
  type VisibleMember,
} from '@qafila/domain';

import type { AccountDatabase } from '../../db/accountDatabase';
import { storeHelpEvents, storeLastPings } from '../local/locationStore';

interface Receiver {
  userId: string;
  database: AccountDatabase;
}

export function storeRelayedPing({ database }: Receiver, senderId: string, ping: PingInput): void {
  const at = clampToReceiptTime(ping.at, new Date());
  storeLastPings(database, [{ ...ping, at, userId: senderId, via: 'bluetooth' }]);
}

export function storeRelayedHelpEvent(
  { userId, database }: Receiver,
  sender: Pick<VisibleMember, 'userId' | 'fullName' | 'role'>,
  input: HelpEventInput,
): void {
  // The user's own event counts as delivered once it is stored, and an echo from a nearby phone is no delivery.
  if (sender.userId === userId || !canSendHelpEvent(sender, input)) return;
  const event = normalizeHelpEvent(input, new Date());
  storeHelpEvents(database, [{ ...event, senderId: sender.userId, senderName: sender.fullName, via: 'bluetooth' }]);
}
