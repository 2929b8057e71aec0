import { randomUUID } from 'node:crypto';

import { DAY_MS, encodeEnvelope, MINUTE_MS } from '@qafila/domain';

import { createRelayNetwork, createSeededRandom } from '../../../test-utils/relayNetwork';
import { RECEIVER_LIMITS } from '../createReceiver';
import { insertEnvelope, STORE_LIMITS } from '../envelopeStore';

let node;
let sender;

beforeEach(async () => {
  const network = await createRelayNetwork();
  jest.useFakeTimers();
  node = network.addNode();
  sender = network.addSender();
});
afterEach(() => jest.useRealTimers());

const buildEnvelopes = (length, headerFields) => Array.from({ length }, () => sender.buildEnvelope(headerFields));

function corruptCiphertext(envelope) {
  return { ...envelope, signedBytes: envelope.signedBytes.with(-1, envelope.signedBytes.at(-1) ^ 1) };
}

describe('invalid input', () => {
  it.each([
    ['from another tour', () => sender.buildEnvelope({ tourId: randomUUID() }), 1],
    ['from an unknown device', () => sender.buildEnvelope({ senderDeviceId: randomUUID() }), 1],
    ["signed with another device's key", () => sender.buildEnvelope({ senderDeviceId: node.deviceId }), 1],
    ['with a changed ciphertext', () => corruptCiphertext(sender.buildEnvelope()), 1],
    ['older than 24 hours', () => sender.buildEnvelope({ createdAtMs: Date.now() - DAY_MS - 1 }), 1],
    ['on its fourth hop', () => sender.buildEnvelope(), 4],
  ])('drops an envelope %s', (_, buildEnvelope, hopCount) => {
    node.receiveEnvelope(buildEnvelope(), hopCount);

    expect(node.receivedIds).toEqual([]);
    expect(node.listStoredIds()).toEqual([]);
  });

  it('accepts an envelope after a tampered copy with the same signature', () => {
    const envelope = sender.buildEnvelope();

    node.receiveEnvelope(corruptCiphertext(envelope));
    node.receiveEnvelope(envelope);

    expect(node.receivedIds).toEqual([envelope.id]);
  });

  it('ignores a replay, also after a restart', () => {
    const envelope = sender.buildEnvelope();
    node.receiveEnvelope(envelope);

    node.receiveEnvelope(envelope);
    node.restartNode();
    node.receiveEnvelope(envelope);

    expect(node.receivedIds).toEqual([envelope.id]);
  });

  it('stores only the valid envelope that follows truncated and random input', () => {
    const getRandom = createSeededRandom(1);
    const envelope = sender.buildEnvelope();
    const bytes = encodeEnvelope({ ...envelope, hopCount: 1 });

    for (const length of bytes.keys()) {
      node.receiveBytes(bytes.slice(0, length));
      node.receiveBytes(Uint8Array.from({ length }, () => getRandom() * 256));
    }
    node.receiveBytes(bytes);

    expect(node.listStoredIds()).toEqual([envelope.id]);
  });
});

describe('verification rate', () => {
  it('defers envelopes above the limit to the next window', () => {
    const { verificationsPerWindow, windowMs } = RECEIVER_LIMITS;

    for (const envelope of buildEnvelopes(verificationsPerWindow + 1)) node.receiveEnvelope(envelope);

    expect(node.receivedIds).toHaveLength(verificationsPerWindow);
    jest.advanceTimersByTime(windowMs);
    expect(node.receivedIds).toHaveLength(verificationsPerWindow + 1);
  });

  it('drops a message but admits an alert when the queue is full', () => {
    const forgedEnvelope = corruptCiphertext(sender.buildEnvelope());
    for (let index = 0; index < 2 * RECEIVER_LIMITS.queueLength; index += 1) node.receiveEnvelope(forgedEnvelope);
    const alert = sender.buildEnvelope({ kind: 'alert' });

    node.receiveEnvelope(sender.buildEnvelope());
    node.receiveEnvelope(alert);
    jest.advanceTimersByTime(MINUTE_MS);

    expect(node.receivedIds).toEqual([alert.id]);
  });
});

describe('store limits', () => {
  it("keeps only a sender's newest ping", () => {
    const [oldest, middle, newest] = [3, 2, 1].map((ageMs) =>
      sender.buildEnvelope({ kind: 'ping', createdAtMs: Date.now() - ageMs }),
    );

    for (const envelope of [oldest, newest, middle]) node.receiveEnvelope(envelope);

    expect(node.listStoredIds()).toEqual([newest.id]);
  });

  it("limits one device's envelopes, and evicts its messages before its alert", () => {
    const alert = sender.buildEnvelope({ kind: 'alert', createdAtMs: Date.now() - MINUTE_MS });
    const messages = buildEnvelopes(STORE_LIMITS.envelopeCountPerDevice);

    for (const envelope of [alert, ...messages]) insertEnvelope(node.database, envelope);

    expect(node.listStoredIds()).toHaveLength(STORE_LIMITS.envelopeCountPerDevice);
    expect(node.listStoredIds()).toContain(alert.id);
  });

  it('limits the envelopes of all devices', () => {
    const envelope = sender.buildEnvelope();

    for (let index = 0; index <= STORE_LIMITS.envelopeCount; index += 1) {
      const header = { ...envelope.header, senderDeviceId: randomUUID() };
      insertEnvelope(node.database, { ...envelope, header, signature: Uint8Array.of(index >> 8, index) });
    }

    expect(node.listStoredIds()).toHaveLength(STORE_LIMITS.envelopeCount);
  });

  it('deletes expired envelopes when it stores a new one', () => {
    node.receiveEnvelope(sender.buildEnvelope());
    jest.setSystemTime(Date.now() + DAY_MS + 1);
    const envelope = sender.buildEnvelope();

    node.receiveEnvelope(envelope);

    expect(node.listStoredIds()).toEqual([envelope.id]);
  });
});
