import { createObjectSchema, createUuidField, staffAssignmentSchema } from '@qafila/domain';

import type { ServerContext } from '../../context';
import type { ApiApp } from '../../plugins/validation';

import { assignStaff, unassignStaff } from './service';

const staffParams = createObjectSchema({ tourId: createUuidField(), userId: createUuidField() });

export function registerStaffRoutes(app: ApiApp, context: ServerContext): void {
  app.put(
    '/tours/:tourId/staff/:userId',
    { schema: { params: staffParams, body: staffAssignmentSchema } },
    ({ actor, params, body }) => assignStaff(context, actor, params, body),
  );

  app.delete('/tours/:tourId/staff/:userId', { schema: { params: staffParams } }, async ({ actor, params }, reply) => {
    await unassignStaff(context, actor, params);
    return reply.code(204).send();
  });
}
