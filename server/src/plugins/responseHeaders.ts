import type { FastifyInstance } from 'fastify';

const RESPONSE_HEADERS = {
  // Keeps personal data out of the HTTP caches of phones and proxies; the app has its own cache.
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; sandbox",
  'x-content-type-options': 'nosniff',
};

export function registerResponseHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(RESPONSE_HEADERS);
    done();
  });
}
