import type { Acknowledgement, ServerToClientEvents } from '@qafila/domain';
import { io, type Socket } from 'socket.io-client';

import { createObservable, type Observable, type Unsubscribe } from '../../utils/createObservable';
import { getBackoffDelayMs } from '../../utils/getBackoffDelayMs';

import type { AccessTokenProvider, NetworkServices } from './httpClient';

/** `connecting` lasts until the first attempt succeeds or fails. */
export type ConnectionStatus = 'connecting' | 'connected' | 'offline' | 'unreachable';

type ClientEvents = Record<string, (payload: unknown, acknowledge: (result: Acknowledgement<unknown>) => void) => void>;

export interface RealtimeClient {
  socket: Socket<ServerToClientEvents, ClientEvents>;
  status: Observable<ConnectionStatus>;
  /** Keeps the socket connected whenever the phone is online, until the returned function is called. */
  maintainConnection: () => Unsubscribe;
}

export function createRealtimeClient(
  { serverUrl, isOnline }: NetworkServices,
  tokenProvider: AccessTokenProvider,
): RealtimeClient {
  const status = createObservable<ConnectionStatus>(isOnline.getValue() ? 'connecting' : 'offline');
  // Socket.IO's own reconnection stops after a rejected token, so one loop here handles every failure.
  const socket: RealtimeClient['socket'] = io(serverUrl, {
    transports: ['websocket'],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
  });
  let isEnabled = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let accessToken = '';
  let isTokenRejected = false;

  async function openConnection(): Promise<void> {
    accessToken = await (isTokenRejected
      ? tokenProvider.refreshAccessToken(accessToken)
      : tokenProvider.getAccessToken());
    isTokenRejected = false;
    if (!isEnabled) return;
    socket.auth = { token: accessToken };
    socket.connect();
  }

  function scheduleConnection(nextStatus: ConnectionStatus): void {
    if (!isEnabled) return;
    status.setValue(nextStatus);
    clearTimeout(retryTimer);
    retryTimer = setTimeout(
      () => openConnection().catch(() => scheduleConnection('unreachable')),
      getBackoffDelayMs(failureCount),
    );
    failureCount += 1;
  }

  function setEnabled(value: boolean): void {
    isEnabled = value;
    failureCount = 0;
    clearTimeout(retryTimer);
    if (isEnabled) return scheduleConnection('connecting');
    socket.disconnect();
    status.setValue('offline');
  }

  socket.on('connect', () => {
    failureCount = 1;
    status.setValue('connected');
  });
  socket.on('disconnect', () => scheduleConnection('connecting'));
  socket.on('connect_error', (error) => {
    isTokenRejected = error.message === 'UNAUTHENTICATED';
    socket.disconnect();
    scheduleConnection(isTokenRejected ? 'connecting' : 'unreachable');
  });

  return {
    socket,
    status,
    maintainConnection() {
      setEnabled(isOnline.getValue());
      const unsubscribe = isOnline.subscribe(() => setEnabled(isOnline.getValue()));
      return () => {
        unsubscribe();
        setEnabled(false);
      };
    },
  };
}
