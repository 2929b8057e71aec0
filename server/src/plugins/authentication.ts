import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../context';
import type { Actor } from '../features/auth/Actor';

declare module 'fastify' {
  interface FastifyRequest {
    /** Not set on public routes. */
    actor: Actor;
  }

  interface FastifyContextConfig {
    isPublic?: boolean;
  }
}

/** Requires a bearer token on every route, except those with `config: { isPublic: true }`. */
export function registerAuthentication(app: FastifyInstance, { accessTokens }: ServerContext): void {
  app.decorateRequest('actor');
  app.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.isPublic) return;
    const token = request.headers.authorization?.replace(/^Bearer /i, '');
    request.actor = await accessTokens.authenticateToken(token);
  });
}
