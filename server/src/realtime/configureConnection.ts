import type { EventEmitter } from 'node:events';
import type { IncomingMessage } from 'node:http';

/** Reduces the memory and the system calls of one Engine.IO connection. */
export function configureConnection(connection: EventEmitter & { request: IncomingMessage }): void {
  const tcpSocket = connection.request.socket;
  // The connection would otherwise retain the HTTP request of its handshake.
  Object.assign(connection, { request: null });

  // Engine.IO writes each packet of a flush separately. Corking joins them into one system call.
  connection.on('flush', () => {
    tcpSocket.cork();
    process.nextTick(() => tcpSocket.uncork());
  });
}
