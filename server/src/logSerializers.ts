import type { FastifyError, FastifyRequest } from 'fastify';

/** Allowlists: a query string or a PostgreSQL error's `detail` can hold personal data. */
export const logSerializers = {
  req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
  err: (error: FastifyError) => ({
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack ?? '',
  }),
};
