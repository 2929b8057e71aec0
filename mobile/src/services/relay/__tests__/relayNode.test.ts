import { DAY_MS, MINUTE_MS } from '@qafila/domain';

import { createRelayNetwork } from '../../../test-utils/relayNetwork';

let network;
let node;
let sender;

beforeEach(async () => {
  network = await createRelayNetwork();
  jest.useFakeTimers();
  node = network.addNode();
  sender = network.addSender();
});
afterEach(() => jest.useRealTimers());

const advanceOneMinute = () => jest.advanceTimersByTimeAsync(MINUTE_MS);

describe('forwarding', () => {
  it('sends alerts, then messages in order, then the ping', async () => {
    const kinds = ['ping', 'message', 'message', 'alert'];
    const [pingId, firstMessageId, secondMessageId, alertId] = kinds.map((kind) => node.publishEnvelope({ kind }));

    const peer = network.addNode();
    await advanceOneMinute();

    expect(peer.receivedIds).toEqual([alertId, firstMessageId, secondMessageId, pingId]);
  });

  it('forwards a third-hop envelope only after a copy arrives by a shorter path', async () => {
    const peer = network.addNode();
    const envelope = sender.buildEnvelope();
    node.receiveEnvelope(envelope, 3);
    await advanceOneMinute();
    expect(peer.receivedIds).toEqual([]);

    node.receiveEnvelope(envelope, 2);
    await advanceOneMinute();

    expect(peer.receivedIds).toEqual([envelope.id]);
  });

  it('forwards a stored envelope after a restart', async () => {
    const envelope = sender.buildEnvelope();
    node.receiveEnvelope(envelope);
    node.restartNode();

    const peer = network.addNode();
    await advanceOneMinute();

    expect(peer.receivedIds).toEqual([envelope.id]);
  });

  it('does not connect again to a peer that has been sent everything', async () => {
    const runWithConnection = jest.spyOn(node.transport, 'runWithConnection');
    network.addNode();

    node.publishEnvelope();
    await advanceOneMinute();

    expect(runWithConnection).toHaveBeenCalledTimes(1);
  });

  it('does not send an expired envelope', async () => {
    const runWithConnection = jest.spyOn(node.transport, 'runWithConnection');
    node.publishEnvelope();
    jest.setSystemTime(Date.now() + DAY_MS + 1);

    network.addNode();
    await advanceOneMinute();

    expect(runWithConnection).not.toHaveBeenCalled();
  });
});

describe('uploading', () => {
  it('uploads a received envelope once, after the server becomes reachable', async () => {
    const envelope = sender.buildEnvelope();
    node.receiveEnvelope(envelope);
    await advanceOneMinute();
    expect(node.uploadedIds).toEqual([]);

    node.isServerReachable.setValue(true);
    await advanceOneMinute();

    expect(node.uploadedIds).toEqual([envelope.id]);
  });

  it.each([
    ['deferred', 2],
    ['rejected', 1],
  ])('after status=%s makes %i requests in total', async (status, expectedCount) => {
    node.uploadEnvelopes.mockResolvedValueOnce([status]);
    node.isServerReachable.setValue(true);

    node.receiveEnvelope(sender.buildEnvelope());
    await advanceOneMinute();

    expect(node.uploadEnvelopes).toHaveBeenCalledTimes(expectedCount);
  });

  it("does not upload the phone's own envelope", async () => {
    node.isServerReachable.setValue(true);

    node.publishEnvelope();
    await advanceOneMinute();

    expect(node.uploadedIds).toEqual([]);
  });
});
