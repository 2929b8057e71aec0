import { IMAGE_MESSAGE_KIND } from '../chat/imageMessageKind';
import { TEXT_MESSAGE_KIND } from '../chat/textMessageKind';
import { HELP_EVENT_KIND } from '../location/helpEventKind';
import { PING_KIND } from '../location/pingKind';
import { RECEIPT_KIND } from '../receipts/receiptKind';

import type { AnyOutboxKind } from './OutboxKind';

export const OUTBOX_KINDS: AnyOutboxKind[] = [
  HELP_EVENT_KIND,
  PING_KIND,
  TEXT_MESSAGE_KIND,
  IMAGE_MESSAGE_KIND,
  RECEIPT_KIND,
];
