import { encodeEnvelope } from '@qafila/domain';

import { buildMessageRecord, registerRelayDevice } from '../../features/relay/__tests__/relayFixtures';
import { createApprovedPilgrim } from '../../test-utils';

import { allowOnly, MEMBERS } from './callers';
import { getTourParams, type Operation } from './Operation';

export const RELAY_OPERATIONS: Operation[] = [
  { route: 'GET /tours/:tourId/relay-keys', access: allowOnly(...MEMBERS), createInput: getTourParams },
  {
    route: 'POST /relay/envelopes',
    access: allowOnly(...MEMBERS),
    async createInput({ admin, tour, groupConversation }) {
      const senderDevice = await registerRelayDevice(await createApprovedPilgrim(admin, tour), tour);
      const envelope = encodeEnvelope({
        ...senderDevice.sealRecord(buildMessageRecord(groupConversation)),
        hopCount: 1,
      });
      return { body: { tourId: tour.id, envelopes: [Buffer.from(envelope).toString('hex')] } };
    },
  },
];
