import multipart from '@fastify/multipart';
import { createObjectSchema, createTextField, FILE_SIZE_LIMIT_BYTES, LIMITS } from '@qafila/domain';

import type { ServerContext } from '../../context';
import type { ApiApp } from '../../plugins/validation';

import { readUpload } from './readUpload';
import { openReadableFile, storeUpload } from './service';

const UPLOAD_LIMIT = 200;
const UPLOAD_WINDOW_SECONDS = 15 * 60;

const keyParams = createObjectSchema({ key: createTextField(LIMITS.nameLength) });

export async function registerFileRoutes(app: ApiApp, context: ServerContext): Promise<void> {
  const uploadLimiter = context.createRateLimiter('Uploads', UPLOAD_LIMIT, UPLOAD_WINDOW_SECONDS);

  // The parser has its own scope, so that every other route refuses a multipart body.
  await app.register(async (scope) => {
    await scope.register(multipart, { limits: { fileSize: FILE_SIZE_LIMIT_BYTES, parts: 10, fieldSize: 1024 } });
    scope.post('/files', async (request, reply) => {
      try {
        await uploadLimiter.consume(request.actor.userId);
        const file = await storeUpload(context, request.actor, await readUpload(request));
        return reply.code(201).send(file);
      } finally {
        // Discards the unread part of the body: a phone reads the response only after it has sent everything.
        request.raw.unpipe().resume();
      }
    });
  });

  app.get('/files/:key', { schema: { params: keyParams }, compress: false }, async ({ actor, params }, reply) => {
    const { stream, byteCount, mimeType } = await openReadableFile(context, actor, params.key);
    return reply
      .type(mimeType)
      .headers({ 'content-length': byteCount, 'content-disposition': 'attachment' })
      .send(stream);
  });
}
