import type { QueryClient } from '@tanstack/react-query';

import type { AccountDatabase } from '../../db/accountDatabase';
import type { ApiErrorCode } from '../api/ApiError';
import type { RealtimeClient } from '../api/createRealtimeClient';
import type { HttpClient } from '../api/httpClient';
import type { FileService } from '../files/FileService';

/** Within a channel, a lower value is sent first. */
export const OUTBOX_PRIORITIES = { helpAlert: 0, message: 1, ping: 2, receipt: 3 } as const;

export interface OutboxRecord<Payload> {
  /** The client-made id by which the server de-duplicates. */
  id: string;
  tourId: string;
  /** Stored as JSON. */
  payload: Payload;
  /** Null while the record is queued. A failed record is not sent again until it is retried. */
  errorCode: ApiErrorCode | null;
}

export type OutboxBatch<Payload> = [OutboxRecord<Payload>, ...OutboxRecord<Payload>[]];

export interface OutboxContext {
  userId: string;
  http: HttpClient;
  realtime: RealtimeClient;
  database: AccountDatabase;
  files: FileService;
  queryClient: QueryClient;
  reportUnexpectedError: (error: unknown) => void;
}

export interface OutboxKind<Payload> {
  /** Stored with each record. */
  name: string;
  /** A channel sends one batch at a time. The two run concurrently, so that a slow upload delays nothing else. */
  channel: 'default' | 'upload';
  priority: number;
  batchSize: number;
  /** Whether a permanently refused record stays in the outbox with its `errorCode`, or is deleted. */
  keepsFailedRecords: boolean;
  /** Resolves once the server has stored the batch. It may run again for the same records. */
  sendBatch: (context: OutboxContext, batch: OutboxBatch<Payload>) => Promise<void>;
}

/** A kind with any payload type. */
export type AnyOutboxKind = OutboxKind<never>;
