import { deviceSchema } from '@qafila/domain';

import type { ServerContext } from '../../context';
import type { ApiApp } from '../../plugins/validation';

import { registerDevice } from './service';

export function registerDeviceRoutes(app: ApiApp, context: ServerContext): void {
  // Each new key is broadcast to the user's tours.
  const signingKeyLimiter = context.createRateLimiter('Signing key registrations', 30, 60);

  app.put('/me/device', { schema: { body: deviceSchema } }, async ({ actor, body }, reply) => {
    if (body.signingPublicKey) await signingKeyLimiter.consume(actor.userId);
    await registerDevice(context, actor, body);
    return reply.code(204).send();
  });
}
