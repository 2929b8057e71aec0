import { deviceSchema } from '@qafila/domain';

import { registerDevice } from './service';
import type { ServerContext } from '../../context';
import type { ApiApp } from '../../plugins/validation';

export function registerDeviceRoutes(app: ApiApp, context: ServerContext): void {
  app.put('/me/device', { schema: { body: deviceSchema } }, async ({ actor, body }, reply) => {
    await registerDevice(context, actor, body);
    return reply.code(204).send();
  });
}
