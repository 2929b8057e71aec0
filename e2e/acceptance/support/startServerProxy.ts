import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline, Transform } from 'node:stream';

const pendingCleanups: (() => void)[] = [];

afterEach(() => pendingCleanups.splice(0).forEach((closeProxy) => closeProxy()));

/** A TCP proxy in front of the test server, which counts and can withhold the bytes of both directions. */
export async function startServerProxy(server: { url: string }) {
  const { hostname, port } = new URL(server.url);
  const connections: Socket[] = [];
  let chunks: Buffer[] = [];
  let isSuspended = false;

  function createRecorder() {
    return new Transform({
      transform(chunk, _encoding, callback) {
        chunks.push(chunk);
        if (!isSuspended) callback(null, chunk);
      },
    });
  }

  const proxy = createServer((connection) => {
    connections.push(connection);
    const upstream = connect(Number(port), hostname);
    pipeline(connection, createRecorder(), upstream, createRecorder(), connection, () => connection.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  pendingCleanups.push(() => {
    proxy.close();
    for (const connection of connections) connection.destroy();
  });

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    getTraffic: () => Buffer.concat(chunks),
    clearTraffic: () => void (chunks = []),
    /** Connections stay open, and no request is answered. */
    suspendTraffic: () => void (isSuspended = true),
  };
}
