import type { OutboxContext } from '../outbox/OutboxKind';

/** The parts of a Session that chat synchronisation uses. */
export type ChatContext = Omit<OutboxContext, 'queryClient'>;
