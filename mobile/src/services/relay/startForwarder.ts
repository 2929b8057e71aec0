import { encodeEnvelope, MINUTE_MS, splitIntoFragments } from '@qafila/domain';

import type { Unsubscribe } from '../../utils/createObservable';
import { getBackoffDelayMs } from '../../utils/getBackoffDelayMs';
import { RelayConnectionError, type RelayConnection } from '../device/relay/RelayTransport';

import { ENVELOPES_TOPIC, listForwardableEnvelopes, type StoredEnvelope } from './envelopeStore';
import type { RelayNodeOptions } from './RelayNodeOptions';
import { startWorker } from './startWorker';

/** Keeps one peer's backlog from delaying a new alert. */
const MAX_ENVELOPES_PER_CONNECTION = 10;
/** A peer cannot report that it dropped an envelope, so after this time it is sent everything again. */
const PEER_STATE_LIFETIME_MS = 10 * MINUTE_MS;

interface PeerState {
  id: string;
  /** By envelope id, the stored hopCount when the envelope was last sent to this peer. */
  sentHopCounts: Map<string, number>;
  failureCount: number;
  nextAttemptAtMs: number;
  expiresAtMs: number;
}

function needsEnvelope(peer: PeerState, { id, hopCount }: StoredEnvelope): boolean {
  return hopCount < (peer.sentHopCounts.get(id) ?? Infinity);
}

async function writeEnvelope(connection: RelayConnection, envelope: StoredEnvelope): Promise<void> {
  const bytes = encodeEnvelope({ ...envelope, hopCount: envelope.hopCount + 1 });
  for (const fragment of splitIntoFragments(bytes, connection.mtu)) await connection.writeFragment(fragment);
}

/** Sends each stored envelope to each peer in range, over one connection at a time. */
export function startForwarder({ tourId, database, transport, reportError }: RelayNodeOptions): Unsubscribe {
  const peers = new Map<string, PeerState>();

  function getPeerState(id: string): PeerState {
    const peer = peers.get(id) ?? {
      id,
      sentHopCounts: new Map(),
      failureCount: 0,
      nextAttemptAtMs: 0,
      expiresAtMs: Date.now() + PEER_STATE_LIFETIME_MS,
    };
    peers.set(id, peer);
    return peer;
  }

  function deleteExpiredPeerStates(): void {
    for (const { id, expiresAtMs } of peers.values()) {
      if (expiresAtMs <= Date.now()) peers.delete(id);
    }
  }

  /** The peer that has waited longest comes first. */
  function listDuePeers(): PeerState[] {
    return transport.peerIds
      .getValue()
      .map(getPeerState)
      .filter(({ nextAttemptAtMs }) => nextAttemptAtMs <= Date.now())
      .sort((first, second) => first.nextAttemptAtMs - second.nextAttemptAtMs);
  }

  async function sendEnvelopes(peer: PeerState, envelopes: StoredEnvelope[]): Promise<void> {
    try {
      await transport.runWithConnection(peer.id, async (connection) => {
        for (const envelope of envelopes) {
          await writeEnvelope(connection, envelope);
          peer.sentHopCounts.set(envelope.id, envelope.hopCount);
        }
      });
      peer.failureCount = 0;
    } catch (error) {
      peer.failureCount += 1;
      if (!(error instanceof RelayConnectionError)) reportError(error);
    }
    peer.nextAttemptAtMs = Date.now() + getBackoffDelayMs(peer.failureCount);
  }

  async function forwardToNextPeer(): Promise<boolean> {
    deleteExpiredPeerStates();
    const duePeers = listDuePeers();
    if (duePeers.length === 0) return false;

    const envelopes = listForwardableEnvelopes(database, tourId);
    const peer = duePeers.find((candidate) => envelopes.some((envelope) => needsEnvelope(candidate, envelope)));
    if (!peer) return false;

    const unsentEnvelopes = envelopes.filter((envelope) => needsEnvelope(peer, envelope));
    await sendEnvelopes(peer, unsentEnvelopes.slice(0, MAX_ENVELOPES_PER_CONNECTION));
    return true;
  }

  return startWorker({
    runNextTask: forwardToNextPeer,
    triggers: [transport.peerIds, database.observeChanges(ENVELOPES_TOPIC)],
    reportError,
  });
}
