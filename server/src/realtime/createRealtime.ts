import { LIMITS, type ServerToClientEvents } from '@qafila/domain';
import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';

import { UnauthenticatedError } from '../errors';
import type { AccessTokens } from '../features/auth/accessTokens';
import type { Actor } from '../features/auth/Actor';
import { convertToApiError, getErrorBody } from '../plugins/errorHandler';

import { configureConnection } from './configureConnection';
import { createEventRouter, type EventRouter } from './createEventRouter';
import { createSocketAccessLoader } from './createSocketAccessLoader';
import { registerSocketDrain } from './registerSocketDrain';
import { getUserRoom } from './rooms';

interface SocketData {
  actor: Actor;
  /** Rooms loaded during the handshake, joined on connection. */
  initialRooms?: string[];
}

/** Client events are untrusted input, so their arguments stay unknown until they are validated. */
type ClientEvents = Record<string, (...eventArguments: unknown[]) => void>;

type RealtimeSocket = Socket<ClientEvents, ServerToClientEvents, DefaultEventsMap, SocketData>;

export interface Realtime extends Pick<EventRouter, 'registerEvent' | 'listEventNames'> {
  io: Server<ClientEvents, ServerToClientEvents, DefaultEventsMap, SocketData>;
  /**
   * Call after committing a change to the logins or memberships of `userIds`. When it resolves, their open
   * sockets are in exactly the rooms that their memberships allow, and those of ended logins are disconnected.
   */
  syncUserAccess: (userIds: string[]) => Promise<void>;
}

export function createRealtime(app: FastifyInstance, pool: Pool, accessTokens: AccessTokens): Realtime {
  const io: Realtime['io'] = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: LIMITS.jsonBytes,
  });
  io.engine.on('connection', configureConnection);
  const { registerEvent, listEventNames, dispatchEvent } = createEventRouter(app.log);
  const { trackEvent } = registerSocketDrain(app, io.engine);
  const { loadAccess, reportChange } = createSocketAccessLoader(pool);

  async function syncSocketAccess(socket: RealtimeSocket): Promise<void> {
    try {
      const { actor, rooms } = await loadAccess(() => accessTokens.authenticateSession(socket.data.actor.sessionId));
      socket.data.actor = actor;
      for (const room of socket.rooms) {
        if (room !== socket.id && !rooms.includes(room)) void socket.leave(room);
      }
      await socket.join(rooms);
    } catch (error) {
      if (!(error instanceof UnauthenticatedError)) app.log.error({ err: error }, 'Socket access was not loaded');
      // Fails closed: a client whose login still exists reconnects, and the handshake loads its rooms.
      socket.disconnect(true);
    }
  }

  async function authenticateSocket(socket: RealtimeSocket): Promise<void> {
    const { actor, rooms } = await loadAccess(() => accessTokens.authenticateToken(socket.handshake.auth.token));
    socket.data = { actor, initialRooms: rooms };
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
  });

  return {
    io,
    registerEvent,
    listEventNames,
    async syncUserAccess(userIds) {
      reportChange(userIds);
      const sockets = userIds
        .flatMap((userId) => [...(io.sockets.adapter.rooms.get(getUserRoom(userId)) ?? [])])
        .flatMap((socketId) => io.sockets.sockets.get(socketId) ?? []);
      await Promise.all(sockets.map(syncSocketAccess));
    },
  };
}
