import type { Socket } from 'node:net';
import { setImmediate } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';
import type { Server } from 'socket.io';

export interface SocketDrain {
  /** Skips `handleEvent` once the server is closing; the phone sends an unacknowledged event again. */
  trackEvent: (handleEvent: () => Promise<void>) => void;
}

/** When `app` closes, acknowledges the events in flight and then closes every WebSocket. */
export function registerSocketDrain(app: FastifyInstance, engine: Server['engine']): SocketDrain {
  const pendingEvents = new Set<Promise<void>>();
  const connections = new Set<Socket>();
  let isClosing = false;

  app.server.on('upgrade', ({ socket }) => {
    connections.add(socket);
    socket.on('close', () => connections.delete(socket));
  });

  app.addHook('preClose', async () => {
    isClosing = true;
    await Promise.all(pendingEvents);
    // Lets the engine write the buffered acknowledgements, which close() would discard.
    await setImmediate();
    // Closing the transports, unlike a server-side disconnect, makes the clients reconnect by themselves.
    engine.close();
    // A phone without a signal never answers the close frame, and would delay the exit by 30 seconds.
    for (const connection of connections) connection.destroySoon();
  });

  return {
    trackEvent(handleEvent) {
      if (isClosing) return;
      const pendingEvent = handleEvent().finally(() => pendingEvents.delete(pendingEvent));
      pendingEvents.add(pendingEvent);
    },
  };
}
