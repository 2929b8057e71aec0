import { createReassembler, decodeEnvelope, RELAY_LIMITS } from '@qafila/domain';

import { createRelayNetwork, createSeededRandom } from '../../../test-utils/relayNetwork';

// Memoises the real verification, which every phone repeats for the same input and which dominates the run time.
jest.mock('@qafila/domain/src/relay/envelopeCrypto', () => {
  const actual = jest.requireActual('@qafila/domain/src/relay/envelopeCrypto');
  const results = new Map();
  return {
    ...actual,
    verifyEnvelope(envelope, publicKey) {
      const cacheKey = publicKey + Buffer.concat([envelope.signature, envelope.signedBytes]).toString('hex');
      if (!results.has(cacheKey)) results.set(cacheKey, actual.verifyEnvelope(envelope, publicKey));
      return results.get(cacheKey);
    },
  };
});

const PHONE_COUNT = 45;
const AREA_SIDE_METERS = 220;
const RANGE_METERS = 30;
const MAX_MOVE_METERS = 40;
const STEP_COUNT = 5;
const STEP_DURATION_MS = 45_000;

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function isInRange(firstNode, secondNode) {
  const [first, second] = [firstNode, secondNode].map(({ transport }) => transport.position.getValue());
  return Math.hypot(first.x - second.x, first.y - second.y) <= RANGE_METERS;
}

function moveNode({ transport: { position } }, getRandom) {
  const moveCoordinate = (value) =>
    Math.min(AREA_SIDE_METERS, Math.max(0, value + (2 * getRandom() - 1) * MAX_MOVE_METERS));
  position.setValue({ x: moveCoordinate(position.getValue().x), y: moveCoordinate(position.getValue().y) });
}

/** The reference model: extends one message's shortest paths (hop count by node) over the current links. */
function extendShortestPaths(hopCounts, nodes) {
  for (let hopCount = 0; hopCount < RELAY_LIMITS.hopCount; hopCount += 1) {
    for (const holder of nodes.filter((node) => hopCounts.get(node) === hopCount)) {
      for (const peer of nodes.filter((node) => isInRange(holder, node))) {
        hopCounts.set(peer, Math.min(hopCounts.get(peer) ?? Infinity, hopCount + 1));
      }
    }
  }
}

/** Adds the node's connections, and the hopCount of each envelope that it transmits, to `traffic`. */
function recordTraffic({ transport }, traffic) {
  const { runWithConnection } = transport;
  const reassembler = createReassembler();

  const wrapConnection = (connection) => ({
    ...connection,
    writeFragment(fragment) {
      const bytes = reassembler.addFragment('central', fragment);
      if (bytes) traffic.hopCounts.add(decodeEnvelope(bytes).hopCount);
      return connection.writeFragment(fragment);
    },
  });

  transport.runWithConnection = async (peerId, transfer) => {
    traffic.connectionCount += 1;
    await runWithConnection(peerId, (connection) => transfer(wrapConnection(connection)));
    traffic.completedCount += 1;
  };
}

/** The first node is online. Each other node sends one message, in one of the first two steps. */
async function runSimulation(mtu, seed) {
  const network = await createRelayNetwork({ mtu, rangeMeters: 0, lossPercent: 20 });
  jest.useFakeTimers({ now: Date.parse('2027-01-08T10:00:00Z') });
  const getRandom = createSeededRandom(seed);
  jest.spyOn(Math, 'random').mockImplementation(createSeededRandom(seed + 1));

  const nodes = Array.from({ length: PHONE_COUNT }, (_, index) =>
    network.addNode({ x: getRandom() * AREA_SIDE_METERS, y: getRandom() * AREA_SIDE_METERS, isOnline: index === 0 }),
  );
  const traffic = { connectionCount: 0, completedCount: 0, hopCounts: new Set() };
  for (const node of nodes) recordTraffic(node, traffic);
  const messages = [];

  for (let step = 0; step < STEP_COUNT; step += 1) {
    // No link exists while the nodes move one by one, because the model sees only their final positions.
    network.radio.rangeMeters.setValue(-1);
    for (const node of nodes) moveNode(node, getRandom);
    network.radio.rangeMeters.setValue(RANGE_METERS);

    const senders = nodes.slice(1).filter((_, index) => index % 2 === step);
    messages.push(...senders.map((node) => ({ id: node.publishEnvelope(), hopCounts: new Map([[node, 0]]) })));
    for (const { hopCounts } of messages) extendShortestPaths(hopCounts, nodes);
    await jest.advanceTimersByTimeAsync(STEP_DURATION_MS);
  }

  const listExpectedIds = (node) => messages.filter(({ hopCounts }) => hopCounts.get(node) > 0).map(({ id }) => id);
  return { nodes, traffic, listExpectedIds };
}

it.each([
  { mtu: 23, seed: 20_270_108 },
  { mtu: 185, seed: 14_480_801 },
])(
  'delivers exactly once each message with a path of at most 3 hops, and no other, at MTU $mtu',
  async ({ mtu, seed }) => {
    const { nodes, traffic, listExpectedIds } = await runSimulation(mtu, seed);
    const [onlineNode] = nodes;

    expect(onlineNode.uploadedIds.toSorted()).toEqual(listExpectedIds(onlineNode).toSorted());
    for (const node of nodes) expect(node.receivedIds.toSorted()).toEqual(listExpectedIds(node).toSorted());
    expect(traffic.hopCounts).toEqual(new Set([1, 2, 3]));

    // The scenario contains reachable messages, unreachable ones and the intended loss.
    expect(onlineNode.uploadedIds.length).toBeGreaterThan(10);
    expect(onlineNode.uploadedIds.length).toBeLessThan(PHONE_COUNT - 1);
    expect(traffic.completedCount / traffic.connectionCount).toBeCloseTo(0.8, 1);
  },
  120_000,
);
