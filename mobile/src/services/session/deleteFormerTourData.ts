import { deleteUnreferencedImages } from '../chat/syncConversation';
import { discardMessagesExcept } from '../chat/unsentMessages';
import { deleteAnnouncementReceiptsExcept } from '../local/announcementReceiptStore';
import { deleteConversationsExcept } from '../local/conversationStore';
import { deleteRollCallsExcept } from '../local/rollCallStore';

import type { Session } from './createSession';

/** Positions, help events and relay envelopes are not listed: they are already limited to the active tours. */
export function deleteFormerTourData(session: Session, memberTourIds: string[]): void {
  deleteConversationsExcept(session.database, memberTourIds);
  deleteUnreferencedImages(session);
  discardMessagesExcept(session, memberTourIds);
  deleteRollCallsExcept(session.database, memberTourIds);
  deleteAnnouncementReceiptsExcept(session.database, memberTourIds);
}
