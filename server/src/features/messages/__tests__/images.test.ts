import { describe, expect, it } from 'vitest';

import {
  createChatTour,
  createImageMessage,
  createSamplePng,
  createSilentMp3,
  getDirectConversation,
  sendMessage,
  setUpTestServer,
  uploadFile,
} from '../../../test-utils';

const server = setUpTestServer();

describe('images', () => {
  it("lets only a direct chat's users download its image", async () => {
    const { admin, tour, guide, pilgrim } = await createChatTour(server);

    const { imageKey } = await createImageMessage(pilgrim, await getDirectConversation(pilgrim, tour, guide));

    expect((await guide.get(`/files/${imageKey}`)).statusCode).toBe(200);
    expect((await admin.get(`/files/${imageKey}`)).statusCode).toBe(404);
  });

  it("refuses another user's file key", async () => {
    const { guide, pilgrim, group } = await createChatTour(server);
    const imageKey = await uploadFile(guide, createSamplePng());

    expect((await sendMessage(server, pilgrim, group, { imageKey })).error.code).toBe('NOT_FOUND');
  });

  it('refuses a file that is no image', async () => {
    const { pilgrim, group } = await createChatTour(server);
    const imageKey = await uploadFile(pilgrim, createSilentMp3());

    expect((await sendMessage(server, pilgrim, group, { imageKey })).error.code).toBe('UNSUPPORTED_MEDIA_TYPE');
  });
});
