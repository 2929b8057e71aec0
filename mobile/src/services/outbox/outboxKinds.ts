import type { AnyOutboxKind } from './OutboxKind';
import { TEXT_MESSAGE_KIND } from '../chat/textMessageKind';

export const OUTBOX_KINDS: AnyOutboxKind[] = [TEXT_MESSAGE_KIND];
