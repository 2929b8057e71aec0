import {
  createReassembler,
  decodeEnvelope,
  ENVELOPE_KINDS,
  isEnvelopeAcceptable,
  verifyEnvelope,
  type Envelope,
  type RelayDevice,
} from '@qafila/domain';

import type { FragmentListener } from '../device/relay/RelayTransport';

import { insertEnvelope, isEnvelopeKnown, lowerHopCount } from './envelopeStore';
import type { RelayNodeOptions } from './RelayNodeOptions';

/** One verification blocks the JavaScript thread for tens of milliseconds on an old phone. */
export const RECEIVER_LIMITS = { verificationsPerWindow: 5, windowMs: 500, queueLength: 200 };

interface UnverifiedEnvelope {
  envelope: Envelope;
  sender: RelayDevice;
  priority: number;
}

export interface Receiver {
  receiveFragment: FragmentListener;
  stop: () => void;
}

/** Turns fragments into stored envelopes: reassembly, the cheap checks, then rate-limited signature verification. */
export function createReceiver({ tourId, database, findDevice, onEnvelope, reportError }: RelayNodeOptions): Receiver {
  const reassembler = createReassembler();
  const queue: UnverifiedEnvelope[] = [];
  let rateWindow = { index: 0, verificationCount: 0 };
  let resumeTimer: ReturnType<typeof setTimeout> | undefined;

  function processEnvelope({ envelope, sender }: UnverifiedEnvelope): void {
    // Another copy may have been verified while this one was queued.
    if (isEnvelopeKnown(database, envelope)) return lowerHopCount(database, envelope);
    rateWindow.verificationCount += 1;
    if (!verifyEnvelope(envelope, sender.publicKey)) return;
    insertEnvelope(database, envelope);
    onEnvelope(envelope, sender);
  }

  function processQueue(): void {
    const windowIndex = Math.floor(Date.now() / RECEIVER_LIMITS.windowMs);
    if (windowIndex !== rateWindow.index) rateWindow = { index: windowIndex, verificationCount: 0 };
    clearTimeout(resumeTimer);

    while (rateWindow.verificationCount < RECEIVER_LIMITS.verificationsPerWindow) {
      const entry = queue.shift();
      if (!entry) return;
      try {
        processEnvelope(entry);
      } catch (error) {
        reportError(error);
      }
    }
    resumeTimer = setTimeout(processQueue, RECEIVER_LIMITS.windowMs);
  }

  function enqueueEnvelope(envelope: Envelope): void {
    const sender = findDevice(envelope.header.senderDeviceId);
    if (!sender || !isEnvelopeAcceptable(envelope, tourId, Date.now())) return;
    if (isEnvelopeKnown(database, envelope)) return lowerHopCount(database, envelope);

    queue.push({ envelope, sender, priority: ENVELOPE_KINDS.indexOf(envelope.header.kind) });
    queue.sort((first, second) => first.priority - second.priority);
    queue.splice(RECEIVER_LIMITS.queueLength);
  }

  return {
    receiveFragment(centralId, fragment) {
      const bytes = reassembler.addFragment(centralId, fragment);
      const envelope = bytes && decodeEnvelope(bytes);
      if (!envelope) return;
      enqueueEnvelope(envelope);
      processQueue();
    },
    stop: () => clearTimeout(resumeTimer),
  };
}
