import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import { onTestFinished, vi } from 'vitest';

import { WAIT_OPTIONS } from '../../test-utils';

/** An HTTP push gateway that leaves every request pending until the test calls `respondWith`. */
export async function startFakeGorush() {
  const pendingRequests: { titles: string[]; response: ServerResponse }[] = [];
  const receivedTitles: string[] = [];
  const deliveredTitles: string[] = [];
  let statusCode: number | undefined;

  function flushRequests() {
    if (statusCode === undefined) return;
    for (const { titles, response } of pendingRequests.splice(0)) {
      if (statusCode === 200) deliveredTitles.push(...titles);
      response.writeHead(statusCode).end('{}');
    }
  }

  const gateway = createServer(async (request, response) => {
    // A killed server leaves an incomplete body.
    const { notifications } = await json(request).catch(() => ({ notifications: [] }));
    const titles = notifications.map(({ title }) => title);
    receivedTitles.push(...titles);
    pendingRequests.push({ titles, response });
    flushRequests();
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => gateway.close().closeAllConnections());

  return {
    environment: { PUSH_GATEWAY_URL: `http://127.0.0.1:${gateway.address().port}` },
    deliveredTitles,
    waitForRequest: (title: string) => vi.waitUntil(() => receivedTitles.includes(title), WAIT_OPTIONS),
    /** Answers the pending requests and all later ones. */
    respondWith(nextStatusCode: number) {
      statusCode = nextStatusCode;
      flushRequests();
    },
  };
}
