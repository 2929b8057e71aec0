import Fastify from 'fastify';
import { expect, it, onTestFinished } from 'vitest';

import { createGorushSender } from '../createGorushSender';

async function sendThroughFakeGateway(tokens, { statusCode = 200, logs = [] } = {}) {
  const gateway = Fastify({ forceCloseConnections: true });
  onTestFinished(() => gateway.close());
  const notifications = [];
  gateway.post('/api/push', (request, reply) => {
    notifications.push(...request.body.notifications);
    reply.code(statusCode).send({ logs });
  });
  const sender = createGorushSender(await gateway.listen({ host: '127.0.0.1', port: 0 }), 'app.example');
  return { result: await sender.send(tokens, 'Title', 'Body', '/route'), notifications };
}

const androidToken = { token: 'a', platform: 'android' };

it('sends an iOS route under `body`, with the bundle id as the topic', async () => {
  const { notifications } = await sendThroughFakeGateway([{ token: 'i', platform: 'ios' }]);

  expect(notifications).toMatchObject([{ platform: 1, topic: 'app.example', data: { body: { route: '/route' } } }]);
});

it('sends an Android route without a topic', async () => {
  const { notifications } = await sendThroughFakeGateway([androidToken]);

  expect(notifications).toEqual([
    { tokens: ['a'], platform: 2, title: 'Title', message: 'Body', priority: 'high', data: { route: '/route' } },
  ]);
});

it('splits tokens into batches of 500', async () => {
  const { notifications } = await sendThroughFakeGateway(Array(501).fill(androidToken));

  expect(notifications.map(({ tokens }) => tokens.length)).toEqual([500, 1]);
});

it('separates invalid tokens from temporary failures', async () => {
  const logs = [
    { type: 'failed-push', token: 'invalid', error: 'Unregistered' },
    { type: 'failed-push', token: 'unavailable', error: 'ServiceUnavailable' },
  ];

  const { result } = await sendThroughFakeGateway([androidToken], { logs });

  expect(result).toEqual({ invalidTokens: ['invalid'], retryTokens: ['unavailable'] });
});

it('rejects when the gateway responds with an error', async () => {
  await expect(sendThroughFakeGateway([androidToken], { statusCode: 503 })).rejects.toThrow('status=503');
});
