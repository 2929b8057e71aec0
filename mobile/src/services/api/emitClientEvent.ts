import type { Acknowledgement } from '@qafila/domain';

import { ApiError } from './ApiError';
import type { RealtimeClient } from './createRealtimeClient';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

export function assertSocketConnected({ socket }: RealtimeClient, eventName: string): void {
  if (socket.connected) return;
  throw new ApiError({ code: 'SERVER_UNREACHABLE', message: `No connection for eventName=${eventName}` });
}

/** Resolves with the acknowledgement's data. Rejects with ApiError, as the HTTP client does. */
export async function emitClientEvent<Data>(
  realtime: RealtimeClient,
  eventName: string,
  payload: unknown,
): Promise<Data> {
  // Socket.IO would buffer the event in memory and send it on reconnection, ahead of the outbox's order.
  assertSocketConnected(realtime, eventName);
  const { socket } = realtime;
  const connectionId = socket.id;
  const acknowledgement: Acknowledgement<Data> = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck(eventName, payload)
    .catch(() => {
      // After a switch from Wi-Fi to mobile data, a dead connection looks open until its heartbeat times out.
      if (socket.id === connectionId) socket.disconnect();
      throw new ApiError({ code: 'SERVER_UNREACHABLE', message: `No acknowledgement for eventName=${eventName}` });
    });
  if (!acknowledgement.ok) throw new ApiError(acknowledgement.error);
  return acknowledgement.data;
}
