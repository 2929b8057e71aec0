import type { FastifyError, FastifyRequest } from 'fastify';

/** The message of a PostgreSQL data exception (SQLSTATE class 22) quotes the rejected value. */
const DATA_EXCEPTION_PATTERN = /^22...$/;

/** Allowlists: a query string or a PostgreSQL error's `detail` can hold personal data. */
export const logSerializers = {
  req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
  err: (error: FastifyError) => {
    const message = DATA_EXCEPTION_PATTERN.test(error.code) ? 'Data exception' : error.message;
    return {
      type: error.name,
      code: error.code,
      message,
      stack: error.stack?.replace(error.message, () => message) ?? '',
    };
  },
};
