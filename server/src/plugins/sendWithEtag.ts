import { hash } from 'node:crypto';

import type { FastifyReply } from 'fastify';

/** Sends `payload` as JSON with its hash as the ETag, or 304 when the request holds that ETag. */
export function sendWithEtag(reply: FastifyReply, payload: object): FastifyReply {
  const body = JSON.stringify(payload);
  const etag = `W/"${hash('sha256', body, 'base64url')}"`;
  reply.header('etag', etag);
  if (reply.request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();
  return reply.type('application/json; charset=utf-8').send(body);
}
