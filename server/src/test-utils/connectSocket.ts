import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

import type { TestServer } from './setUpTestServer';

/** Connects a client that records its events and closes at the end of the test. */
export async function connectSocket(server: TestServer, user: { accessToken?: string }) {
  const socket = io(server.url, {
    auth: { token: user.accessToken },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => void socket.close());
  const events: [name: string, payload: unknown][] = [];
  socket.onAny((name, payload) => events.push([name, payload]));
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));

  return {
    socket,
    /** Returns the payloads of every `eventName` event that the server has emitted so far. */
    async getReceivedEvents(eventName: string) {
      // Events arrive in order, so the barrier follows everything that was emitted before it.
      const barrier = new Promise((resolve) => socket.once('barrier', resolve));
      server.context.realtime.io.to(socket.id).emit('barrier');
      await barrier;
      return events.filter(([name]) => name === eventName).map(([, payload]) => payload);
    },
  };
}
