import { FILE_SIZE_LIMIT_BYTES } from '@qafila/domain';
import type { FastifyRequest } from 'fastify';

import { ApiError, InvalidInputError } from '../../errors';

/** The number of bytes that file-type needs to recognise a signature. */
const SIGNATURE_BYTE_COUNT = 4100;
/** An allowance for the boundaries and headers around the file. */
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

export interface Upload {
  fileName: string;
  /** The start of the content. */
  signature: Buffer;
  /** The whole content. Iteration throws a 4xx error when it reaches the size limit or the body is truncated. */
  chunks: AsyncIterable<Buffer>;
}

function createMalformedBodyError(cause: unknown): ApiError {
  return new ApiError(400, 'VALIDATION_FAILED', `The multipart body is malformed or incomplete: ${String(cause)}`);
}

function createTooLargeError(): ApiError {
  return new ApiError(413, 'FILE_TOO_LARGE', `file must be smaller than limit=${FILE_SIZE_LIMIT_BYTES} bytes`);
}

async function* readLimitedChunks(stream: AsyncIterable<Buffer>): AsyncGenerator<Buffer, void> {
  let byteCount = 0;
  try {
    for await (const chunk of stream) {
      byteCount += chunk.length;
      if (byteCount >= FILE_SIZE_LIMIT_BYTES) break;
      yield chunk;
    }
  } catch (error) {
    throw createMalformedBodyError(error);
  }
  if (byteCount === 0) throw new ApiError(400, 'FILE_EMPTY', 'file has 0 bytes');
  if (byteCount >= FILE_SIZE_LIMIT_BYTES) throw createTooLargeError();
}

async function* prependChunk(firstChunk: Buffer, chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer, void> {
  yield firstChunk;
  yield* chunks;
}

/** Reads the multipart field `file` as far as its signature, and leaves the rest to be streamed. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  if (!request.isMultipart()) {
    throw new ApiError(415, 'UNSUPPORTED_MEDIA_TYPE', 'content-type must be multipart/form-data');
  }
  const bodyByteCount = Number(request.headers['content-length']);
  if (bodyByteCount > FILE_SIZE_LIMIT_BYTES + MULTIPART_OVERHEAD_BYTES) throw createTooLargeError();

  const part = await request.file().catch((error: unknown) => {
    throw createMalformedBodyError(error);
  });
  if (part?.fieldname !== 'file') throw new InvalidInputError({ file: { code: 'required' } });

  const chunks = readLimitedChunks(part.file);
  let signature = Buffer.alloc(0);
  while (signature.length < SIGNATURE_BYTE_COUNT) {
    const { done, value } = await chunks.next();
    if (done) break;
    signature = Buffer.concat([signature, value]);
  }
  return { fileName: part.filename, signature, chunks: prependChunk(signature, chunks) };
}
