import { envelopeUploadSchema } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { tourParams, type ApiApp } from '../../plugins/validation';

import { createEnvelopeProcessor } from './createEnvelopeProcessor';
import { getRelayKeys } from './getRelayKeys';

/** Enough for a phone to upload its whole store. */
const UPLOADED_ENVELOPES_PER_MINUTE = 600;

export function registerRelayRoutes(app: ApiApp, context: ServerContext): void {
  const envelopeProcessor = createEnvelopeProcessor(context);
  const uploadLimiter = context.createRateLimiter('Uploaded envelopes', UPLOADED_ENVELOPES_PER_MINUTE, 60);

  app.get('/tours/:tourId/relay-keys', { schema: { params: tourParams } }, ({ actor, params }) =>
    getRelayKeys(context, actor, params.tourId),
  );

  app.post('/relay/envelopes', { schema: { body: envelopeUploadSchema } }, async ({ actor, body }) => {
    await uploadLimiter.consume(actor.userId, body.envelopes.length);
    return { statuses: await envelopeProcessor.processUpload(actor, body) };
  });
}
