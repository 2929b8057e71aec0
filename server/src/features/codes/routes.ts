import { invitationRedemptionSchema, invitationSchema, resetCodeRequestSchema } from '@qafila/domain';

import type { ServerContext } from '../../context';
import type { ApiApp } from '../../plugins/validation';

import { issueInvitation, redeemInvitation } from './invitations';
import { issueAgencyResetCode } from './passwordReset';

export function registerCodeRoutes(app: ApiApp, context: ServerContext): void {
  app.post('/agency/invitations', { schema: { body: invitationSchema } }, async ({ actor, body }, reply) =>
    reply.code(201).send(await issueInvitation(context, actor, body.role)),
  );

  app.post('/me/invitation', { schema: { body: invitationRedemptionSchema } }, ({ actor, body }) =>
    redeemInvitation(context, actor, body.code),
  );

  app.post('/agency/reset-codes', { schema: { body: resetCodeRequestSchema } }, async ({ actor, body }, reply) =>
    reply.code(201).send(await issueAgencyResetCode(context, actor, body.userId)),
  );
}
