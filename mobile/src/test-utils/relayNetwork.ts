import { randomBytes, randomUUID } from 'node:crypto';

import { createFakeRadio } from '@qafila/dev/fakes/createFakeRadio';
import { createFakeRelayTransport } from '@qafila/dev/fakes/createFakeRelayTransport';
import { createFakeSqlite } from '@qafila/dev/fakes/createFakeSqlite';
import {
  encodeEnvelope,
  getEnvelopeId,
  getSigningPublicKey,
  NONCE_BYTES,
  sealEnvelope,
  splitIntoFragments,
} from '@qafila/domain';
import initSqlJs from 'sql.js';

import { openAccountDatabase } from '../db/accountDatabase';
import { insertEnvelope } from '../services/relay/envelopeStore';
import { startRelayNode } from '../services/relay/startRelayNode';
import { createObservable } from '../utils/createObservable';

/** Returns a replacement for Math.random (the Park–Miller generator). */
export function createSeededRandom(seed: number) {
  const MODULUS = 2 ** 31 - 1;
  let state = seed;
  return () => (state = (state * 48_271) % MODULUS) / MODULUS;
}

/** Relay nodes of one tour on a shared fake radio. Use with fake timers, which also dispose of the nodes' timers. */
export async function createRelayNetwork(radioOptions = {}) {
  const sqlJs = await initSqlJs();
  const tourId = randomUUID();
  const radio = createFakeRadio(radioOptions);
  const devices = new Map();

  /** A device in the tour's device list, without a node. */
  function addSender() {
    const deviceId = randomUUID();
    const signingKey = randomBytes(32).toString('hex');
    devices.set(deviceId, { id: deviceId, publicKey: getSigningPublicKey(signingKey) });

    function buildEnvelope(headerFields = {}) {
      const header = { tourId, senderDeviceId: deviceId, kind: 'message', audience: 'tour', keyVersion: 1 };
      const secrets = { signingKey, audienceKey: '00'.repeat(32), nonce: Uint8Array.from(randomBytes(NONCE_BYTES)) };
      const envelope = sealEnvelope({ ...header, createdAtMs: Date.now(), ...headerFields }, 'Salam', secrets);
      return { ...envelope, id: getEnvelopeId(envelope) };
    }
    return { deviceId, buildEnvelope };
  }

  function addNode({ x = 0, y = 0, isOnline = false } = {}) {
    const { deviceId, buildEnvelope } = addSender();
    const receivedIds = [];
    const uploadedIds = [];
    const options = {
      tourId,
      database: openAccountDatabase(createFakeSqlite(sqlJs), deviceId),
      transport: createFakeRelayTransport(deviceId, createObservable(true), radio),
      isServerReachable: createObservable(isOnline),
      findDevice: (id) => devices.get(id),
      onEnvelope: (envelope) => receivedIds.push(getEnvelopeId(envelope)),
      uploadEnvelopes: jest.fn(async (envelopes) => {
        uploadedIds.push(...envelopes.map(getEnvelopeId));
        return envelopes.map(() => 'stored');
      }),
      reportError: (error) => console.error(error),
    };
    options.transport.position.setValue({ x, y });
    let stopNode = startRelayNode(options);

    function receiveBytes(bytes) {
      const { receiveFragment } = radio.peripherals.getValue().get(deviceId);
      for (const fragment of splitIntoFragments(bytes, 185)) receiveFragment('central', fragment);
    }

    return {
      ...options,
      deviceId,
      receivedIds,
      uploadedIds,
      receiveBytes,
      receiveEnvelope: (envelope, hopCount = 1) => receiveBytes(encodeEnvelope({ ...envelope, hopCount })),
      listStoredIds: () => options.database.queryRows('SELECT id FROM relay_envelopes').map(({ id }) => id),
      publishEnvelope(headerFields) {
        const envelope = buildEnvelope(headerFields);
        insertEnvelope(options.database, envelope, randomUUID());
        return envelope.id;
      },
      restartNode() {
        stopNode();
        stopNode = startRelayNode(options);
      },
    };
  }

  return { radio, addSender, addNode };
}
