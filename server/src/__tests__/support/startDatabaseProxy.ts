import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { onTestFinished } from 'vitest';

/** A TCP proxy in front of PostgreSQL, so that a test can interrupt its own connections and no others. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const connections = new Set<Socket>();
  let isAvailable = true;

  const proxy = createServer((connection) => {
    if (!isAvailable) return void connection.resetAndDestroy();
    connections.add(connection);
    pipeline(connection, connect(Number(port || 5432), hostname), connection, () => connections.delete(connection));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  /** Drops the open connections and resets new ones. */
  function startOutage() {
    isAvailable = false;
    for (const connection of connections) connection.destroy();
  }

  onTestFinished(() => {
    startOutage();
    proxy.close();
  });
  return {
    databaseUrl: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${proxy.address().port}` }).href,
    startOutage,
    endOutage: () => void (isAvailable = true),
  };
}
