import { LIMITS, type ServerToClientEvents } from '@qafila/domain';
import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';

import type { AccessTokens } from '../features/auth/accessTokens';
import type { Actor } from '../features/auth/Actor';
import { findActors } from '../features/auth/sessionQueries';
import { convertToApiError, getErrorBody } from '../plugins/errorHandler';

import { createEventRouter, type EventRouter } from './createEventRouter';
import { registerSocketDrain } from './registerSocketDrain';
import { getUserRoom, listAllowedRooms } from './rooms';

interface SocketData {
  actor: Actor;
  /** Rooms loaded during the handshake, joined on connection. */
  initialRooms?: string[];
  /** Value of the access version when the socket's rooms were last loaded. */
  accessVersion: number;
}

/** Client events are untrusted input, so their arguments stay unknown until they are validated. */
type ClientEvents = Record<string, (...eventArguments: unknown[]) => void>;

export type RealtimeSocket = Socket<ClientEvents, ServerToClientEvents, DefaultEventsMap, SocketData>;

export interface Realtime extends Pick<EventRouter, 'registerEvent' | 'listEventNames'> {
  io: Server<ClientEvents, ServerToClientEvents, DefaultEventsMap, SocketData>;
  /**
   * Call after committing a change to the logins or memberships of `userIds`. When it resolves, their open
   * sockets are in exactly the rooms that they may hear, and those of ended logins are disconnected.
   */
  syncUserAccess: (userIds: string[]) => Promise<void>;
}

export function createRealtime(app: FastifyInstance, pool: Pool, accessTokens: AccessTokens): Realtime {
  const io: Realtime['io'] = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: LIMITS.jsonBytes,
  });
  // Each socket would otherwise retain the HTTP request of its handshake.
  io.engine.on('connection', (engineSocket: { request: unknown }) => (engineSocket.request = null));
  const { registerEvent, listEventNames, dispatchEvent } = createEventRouter(app.log);
  const { trackEvent } = registerSocketDrain(app, io.engine);
  let accessVersion = 0;

  async function syncSocketAccess(socket: RealtimeSocket): Promise<void> {
    const loadedVersion = accessVersion;
    socket.data.accessVersion = loadedVersion;
    const [actor] = await findActors(pool, [socket.data.actor.sessionId]);
    if (!actor) {
      socket.disconnect(true);
      return;
    }
    const allowedRooms = await listAllowedRooms(pool, actor.userId);
    if (socket.data.accessVersion !== loadedVersion) return syncSocketAccess(socket);

    socket.data.actor = actor;
    for (const room of socket.rooms) {
      if (room !== socket.id && !allowedRooms.includes(room)) void socket.leave(room);
    }
    await socket.join(allowedRooms);
  }

  /** Fails closed: the client reconnects, and the handshake loads its rooms. */
  function syncOrCloseSocket(socket: RealtimeSocket): Promise<void> {
    return syncSocketAccess(socket).catch((error: unknown) => {
      app.log.error({ err: error }, 'Socket access synchronisation failed');
      socket.disconnect(true);
    });
  }

  async function authenticateSocket(socket: RealtimeSocket): Promise<void> {
    socket.data.accessVersion = accessVersion;
    socket.data.actor = await accessTokens.authenticateToken(socket.handshake.auth.token);
    socket.data.initialRooms = await listAllowedRooms(pool, socket.data.actor.userId);
  }

  io.use((socket, next) => {
    authenticateSocket(socket).then(
      () => next(),
      (error: unknown) => {
        const errorBody = getErrorBody(convertToApiError(error, app.log));
        next(Object.assign(new Error(errorBody.code), { data: errorBody }));
      },
    );
  });

  io.on('connection', (socket) => {
    void socket.join(socket.data.initialRooms ?? []);
    socket.data.initialRooms = undefined;
    socket.onAny((eventName: string, ...eventArguments: unknown[]) => {
      trackEvent(() => dispatchEvent(socket.data.actor, eventName, eventArguments));
    });
    // syncUserAccess cannot find a socket that is still in its handshake.
    if (socket.data.accessVersion !== accessVersion) void syncOrCloseSocket(socket);
  });

  return {
    io,
    registerEvent,
    listEventNames,
    async syncUserAccess(userIds) {
      accessVersion += 1;
      const sockets = userIds
        .flatMap((userId) => [...(io.sockets.adapter.rooms.get(getUserRoom(userId)) ?? [])])
        .flatMap((socketId) => io.sockets.sockets.get(socketId) ?? []);
      await Promise.all(sockets.map(syncOrCloseSocket));
    },
  };
}
