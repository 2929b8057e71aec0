import { describe, expect, it } from 'vitest';

import {
  connectSocket,
  createChatTour,
  createImageMessage,
  createMessage,
  fetchMessagePage,
  getDirectConversation,
  listConversations,
  listMessages,
  sendMessage,
  setUpTestServer,
  TEST_PASSWORD,
} from '../../../test-utils';

const server = setUpTestServer();

describe('DELETE /messages/:id', () => {
  it('reports the deletion as a new change, both live and in the catch-up', async () => {
    const { guide, pilgrim, group } = await createChatTour(server);
    const message = await createImageMessage(pilgrim, group, 'Caption');
    const client = await connectSocket(server, pilgrim);

    await guide.delete(`/messages/${message.id}`);

    const expectedChanges = [{ ...message, isDeleted: true, text: '', imageKey: null, sequence: 2 }];
    expect(await client.getReceivedEvents('message:deleted')).toEqual(expectedChanges);
    expect((await fetchMessagePage(pilgrim, group, 'afterSequence=1')).items).toEqual(expectedChanges);
  });

  it("deletes the image's bytes", async () => {
    const { guide, pilgrim, group } = await createChatTour(server);
    const message = await createImageMessage(pilgrim, group);

    await guide.delete(`/messages/${message.id}`);

    expect(await server.context.fileStorage.openFile(message.imageKey)).toBeFalsy();
  });

  it('is not undone by a resend', async () => {
    const { guide, pilgrim, group } = await createChatTour(server);
    const { id } = await createMessage(pilgrim, group);
    await guide.delete(`/messages/${id}`);

    const { data } = await sendMessage(server, pilgrim, group, { id });

    expect(data).toMatchObject({ isDeleted: true, text: '' });
  });

  it('returns 403 to a pilgrim', async () => {
    const { pilgrim, group } = await createChatTour(server);
    const message = await createMessage(pilgrim, group);

    expect((await pilgrim.delete(`/messages/${message.id}`)).statusCode).toBe(403);
  });

  it('returns 403 for a direct message', async () => {
    const { tour, guide, pilgrim } = await createChatTour(server);
    const message = await createMessage(pilgrim, await getDirectConversation(pilgrim, tour, guide));

    expect((await guide.delete(`/messages/${message.id}`)).statusCode).toBe(403);
  });

  it("returns 404 to another agency's staff", async () => {
    const { pilgrim, group } = await createChatTour(server);
    const message = await createMessage(pilgrim, group);
    const { guide: otherGuide } = await createChatTour(server);

    expect((await otherGuide.delete(`/messages/${message.id}`)).statusCode).toBe(404);
  });
});

describe('account deletion', () => {
  it("reports the user's messages as anonymised changes", async () => {
    const { guide, pilgrim, group } = await createChatTour(server);
    await createMessage(pilgrim, group, { text: 'Salam' });
    await createImageMessage(pilgrim, group);
    await createMessage(guide, group);

    await pilgrim.delete('/me', { password: TEST_PASSWORD });

    const anonymousFields = { senderId: null, senderName: null, senderRole: null, imageKey: null };
    expect((await fetchMessagePage(guide, group, 'afterSequence=3')).items).toMatchObject([
      { ...anonymousFields, text: 'Salam', isDeleted: false, createdSequence: 1, sequence: 4 },
      { ...anonymousFields, text: '', isDeleted: true, createdSequence: 2, sequence: 5 },
    ]);
    expect((await createMessage(guide, group)).sequence).toBe(6);
  });

  it("deletes the bytes of the user's images only", async () => {
    const { guide, pilgrim, group } = await createChatTour(server);
    const ownMessage = await createImageMessage(pilgrim, group);
    const otherMessage = await createImageMessage(guide, group);

    await pilgrim.delete('/me', { password: TEST_PASSWORD });

    expect(await server.context.fileStorage.openFile(ownMessage.imageKey)).toBeFalsy();
    expect((await guide.get(`/files/${otherMessage.imageKey}`)).statusCode).toBe(200);
  });

  it('keeps a direct chat readable for its other user', async () => {
    const { tour, guide, pilgrim } = await createChatTour(server);
    const direct = await getDirectConversation(pilgrim, tour, guide);
    await createMessage(pilgrim, direct);

    await pilgrim.delete('/me', { password: TEST_PASSWORD });

    expect((await listConversations(guide, tour)).at(-1)).toMatchObject({ id: direct.id, peer: null });
    expect(await listMessages(guide, direct)).toHaveLength(1);
  });
});
