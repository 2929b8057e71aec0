import { encodeMultipartFile, MULTIPART_CONTENT_TYPE } from '@qafila/dev/fakes/encodeMultipartFile';

import { createContentItem, createSilentMp3, uploadFile } from '../../test-utils';

import { allowOnly, MEMBERS, SIGNED_IN } from './callers';
import type { Operation } from './Operation';

export const FILE_OPERATIONS: Operation[] = [
  {
    route: 'POST /files',
    access: allowOnly(...SIGNED_IN),
    createInput: () => ({
      body: Buffer.from(encodeMultipartFile(createSilentMp3(), 'prayer.mp3')),
      headers: { 'content-type': MULTIPART_CONTENT_TYPE },
    }),
  },
  {
    route: 'GET /files/:key',
    variant: 'not attached',
    access: allowOnly('pilgrim'),
    createInput: async ({ pilgrim }) => ({ params: { key: await uploadFile(pilgrim, createSilentMp3()) } }),
  },
  {
    route: 'GET /files/:key',
    variant: 'prayer audio',
    access: allowOnly(...MEMBERS),
    async createInput({ guide, tour }) {
      const audioKey = await uploadFile(guide, createSilentMp3());
      await createContentItem(guide, tour, 'rituals', { audioKey });
      return { params: { key: audioKey } };
    },
  },
];
