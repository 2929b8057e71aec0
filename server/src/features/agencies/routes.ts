import { createSinglePage } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { idParams, type ApiApp } from '../../plugins/validation';

import { getAgency, listAgencyMembers } from './queries';
import { removeMember } from './removeMember';
import { assertAgencyAdmin, updateAgency } from './service';

export function registerAgencyRoutes(app: ApiApp, context: ServerContext): void {
  app.get('/agency', ({ actor }) => getAgency(context.pool, assertAgencyAdmin(actor)));

  app.patch('/agency', ({ actor, body }) => updateAgency(context, actor, body));

  app.get('/agency/members', async ({ actor }) =>
    createSinglePage(await listAgencyMembers(context.pool, assertAgencyAdmin(actor))),
  );

  app.delete('/agency/members/:id', { schema: { params: idParams } }, async ({ actor, params }, reply) => {
    await removeMember(context, actor, params.id);
    return reply.code(204).send();
  });
}
