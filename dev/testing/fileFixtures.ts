import type { UploadedFile } from '@qafila/domain';

import { encodeMultipartFile, MULTIPART_CONTENT_TYPE } from '../fakes/encodeMultipartFile';

import { readBody, type TestResponse } from './TestApi';
import type { TestUser } from './userFixtures';

export { createSamplePng, createSilentMp3 } from '../fakes/sampleFiles';

export function postFile(user: TestUser, content: Uint8Array, fileName = 'file'): Promise<TestResponse> {
  const body = Buffer.from(encodeMultipartFile(content, fileName));
  return user.post('/files', body, { 'content-type': MULTIPART_CONTENT_TYPE });
}

/** Returns the file's key. */
export async function uploadFile(user: TestUser, content: Uint8Array): Promise<string> {
  return (await readBody<UploadedFile>(postFile(user, content))).key;
}
