import { beforeAll, describe, expect, it } from 'vitest';

import { createChatTour, createMessage, fetchMessagePage, setUpTestServer } from '../../../test-utils';

const server = setUpTestServer();

describe('pages of 105 messages', () => {
  const texts = Array.from({ length: 105 }, (_, index) => `Message ${index}`);
  let chat;
  beforeAll(async () => {
    chat = await createChatTour(server);
    for (const text of texts) await createMessage(chat.guide, chat.group, { text });
  });

  it('starts at the newest message and continues backwards', async () => {
    const newestPage = await fetchMessagePage(chat.pilgrim, chat.group);
    const olderPage = await fetchMessagePage(chat.pilgrim, chat.group, `cursor=${newestPage.nextCursor}`);

    expect([...olderPage.items, ...newestPage.items].map(({ text }) => text)).toEqual(texts);
    expect(olderPage.nextCursor).toBeNull();
  });

  it('continues forwards from afterSequence', async () => {
    const firstPage = await fetchMessagePage(chat.pilgrim, chat.group, 'afterSequence=2');
    const secondPage = await fetchMessagePage(chat.pilgrim, chat.group, `afterSequence=${firstPage.nextCursor}`);

    expect([...firstPage.items, ...secondPage.items].map(({ text }) => text)).toEqual(texts.slice(2));
    expect(secondPage.nextCursor).toBeNull();
  });

  it.each(['afterSequence=-1', 'afterSequence=99999999999', 'cursor=abc'])('refuses %s', async (query) => {
    expect((await fetchMessagePage(chat.pilgrim, chat.group, query)).code).toBe('VALIDATION_FAILED');
  });
});
