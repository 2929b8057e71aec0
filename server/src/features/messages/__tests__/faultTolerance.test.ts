import { createDevServer } from '@qafila/dev/server/createDevServer';
import { startHeadlessPhone } from '@qafila/dev/testing/startHeadlessPhone';
import fc from 'fast-check';
import { expect, it, onTestFinished, vi } from 'vitest';

import { createApprovedPilgrim, createChatTour, createMessage, setUpTestServer } from '../../../test-utils';

const SEED = 1448;
const PHONE_COUNT = 5;
const MESSAGES_PER_PHONE = 200;
const FAULTS_PER_PHONE = 16;
const PHONE_FAULTS = ['droppedConnection', 'lostAcknowledgement', 'expiredToken', 'appRestart'];
const WAIT_OPTIONS = { timeout: 60_000 };

/** It shares the database with the phones' server, but their sockets do not receive its broadcasts. */
const fixtureServer = setUpTestServer();

async function startRestartableServer(onMessage = () => undefined) {
  async function startInstance(port: number) {
    const { app, context } = await createDevServer(fixtureServer.databaseUrl, { logger: { level: 'silent' } });
    context.realtime.io.on('connection', (socket) => socket.onAny((_name, { text }) => onMessage(text, socket)));
    await app.listen({ host: '127.0.0.1', port });
    return app;
  }

  let app = await startInstance(0);
  const { port } = app.server.address();
  onTestFinished(() => app.close());
  return {
    url: `http://127.0.0.1:${port}`,
    async restartServer() {
      await app.close();
      app = await startInstance(port);
    },
  };
}

async function startPhone(server, user, conversation) {
  const phone = await startHeadlessPhone(server.url, user, conversation);
  onTestFinished(phone.stopApp);
  return phone;
}

function signExpiredToken(user): string {
  const { jwt } = fixtureServer.app;
  return jwt.sign({ sid: jwt.decode(user.accessToken).sid, exp: 1 });
}

/** Maps the text of a message to the fault that interrupts its sending. */
function planFaults(textsByPhone: string[][]): Map<string, string> {
  const entries = textsByPhone.flatMap((texts, phoneIndex) => {
    const arbitrary = fc.shuffledSubarray(texts, { minLength: FAULTS_PER_PHONE, maxLength: FAULTS_PER_PHONE });
    const [faultyTexts] = fc.sample(arbitrary, { seed: SEED + phoneIndex, numRuns: 1, unbiased: true });
    return faultyTexts.map((text, index) => [text, PHONE_FAULTS[index % PHONE_FAULTS.length]]);
  });
  return new Map([...entries, [textsByPhone[0][MESSAGES_PER_PHONE / 2], 'serverRestart']]);
}

it('leaves 5 phones with the same 1,000 messages in the same order, despite faults', { timeout: 150_000 }, async () => {
  const { admin, tour, group } = await createChatTour(fixtureServer);
  const textsByPhone = Array.from({ length: PHONE_COUNT }, (_, phoneIndex) =>
    Array.from({ length: MESSAGES_PER_PHONE }, (_, index) => `${phoneIndex}/${index}`),
  );
  const pendingFaults = planFaults(textsByPhone);
  const consumeFault = (text, fault) => pendingFaults.get(text) === fault && pendingFaults.delete(text);
  const server = await startRestartableServer((text, socket) => {
    if (consumeFault(text, 'lostAcknowledgement')) socket.conn.close();
    if (consumeFault(text, 'serverRestart')) void server.restartServer();
  });
  const phones = await Promise.all(
    textsByPhone.map(async () => {
      const user = await createApprovedPilgrim(admin, tour);
      const phone = await startPhone(server, user, group);
      phone.onSend((text) => {
        if (consumeFault(text, 'droppedConnection')) phone.dropConnection();
        if (consumeFault(text, 'appRestart')) queueMicrotask(phone.restartApp);
        if (consumeFault(text, 'expiredToken')) {
          void phone.storeAccessToken(signExpiredToken(user)).then(phone.restartApp);
        }
      });
      return phone;
    }),
  );

  phones.forEach((phone, phoneIndex) => textsByPhone[phoneIndex].forEach(phone.sendText));
  await vi.waitUntil(() => phones.every((phone) => phone.countUnsentMessages() === 0), WAIT_OPTIONS);
  await vi.waitUntil(() => phones.every((phone) => phone.readTexts().length >= 1000), WAIT_OPTIONS);

  const thread = phones[0].readTexts();
  expect([...pendingFaults]).toEqual([]);
  expect(phones.map((_, index) => thread.filter((text) => text.startsWith(`${index}/`)))).toEqual(textsByPhone);
  for (const phone of phones) expect(phone.readTexts()).toEqual(thread);
});

it('downloads a message whose live event was lost, once the next one reveals the gap', async () => {
  const { guide, pilgrim, group } = await createChatTour(fixtureServer);
  await createMessage(guide, group, { text: 'First' });
  const phone = await startPhone(await startRestartableServer(), pilgrim, group);
  await vi.waitUntil(() => phone.readTexts().length === 1, WAIT_OPTIONS);

  await createMessage(guide, group, { text: 'Lost event' });
  phone.sendText('Third');

  await expect.poll(phone.readTexts).toEqual(['First', 'Lost event', 'Third']);
});
