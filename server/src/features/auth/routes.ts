import { loginSchema, passwordResetSchema, refreshTokenSchema, signupSchema } from '@qafila/domain';
import type { FastifyRequest } from 'fastify';

import type { ServerContext } from '../../context';
import type { ApiApp } from '../../plugins/validation';
import { resetPassword } from '../codes/passwordReset';

import { endSession, logInUser, refreshSession, revokeSession, signUpPilgrim } from './service';

/** A whole group shares one hotel's address, so this lets 500 people try four times each. */
const PASSWORD_REQUESTS_PER_ADDRESS_PER_MINUTE = 2000;

export function registerAuthRoutes(app: ApiApp, context: ServerContext): void {
  const config = { isPublic: true };
  const addressLimiter = context.createRateLimiter(
    'Requests from this address',
    PASSWORD_REQUESTS_PER_ADDRESS_PER_MINUTE,
    60,
  );
  const onRequest = ({ ip }: Pick<FastifyRequest, 'ip'>): Promise<void> => addressLimiter.consume(ip);

  app.post('/auth/signup', { config, onRequest, schema: { body: signupSchema } }, async ({ body }, reply) =>
    reply.code(201).send(await signUpPilgrim(context, body)),
  );

  app.post('/auth/login', { config, onRequest, schema: { body: loginSchema } }, ({ body }) => logInUser(context, body));

  app.post('/auth/reset-password', { config, onRequest, schema: { body: passwordResetSchema } }, ({ body }) =>
    resetPassword(context, body),
  );

  app.post('/auth/revoke', { config, schema: { body: refreshTokenSchema } }, async ({ body }, reply) => {
    await revokeSession(context, body.refreshToken);
    return reply.code(204).send();
  });

  app.post('/auth/refresh', { config, schema: { body: refreshTokenSchema } }, ({ body }) =>
    refreshSession(context, body.refreshToken),
  );

  app.post('/auth/logout', async ({ actor }, reply) => {
    await endSession(context, actor);
    return reply.code(204).send();
  });
}
