import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import {
  createApprovedPilgrim,
  createChatTour,
  createMessage,
  createSamplePng,
  deliverPushes,
  getDirectConversation,
  registerPushToken,
  setUpTestServer,
  uploadFile,
} from '../../../test-utils';

const server = setUpTestServer();

it('pushes a direct message once, with the route of its thread, although it is sent twice', async () => {
  const { tour, guide, pilgrim } = await createChatTour(server);
  const direct = await getDirectConversation(pilgrim, tour, guide);
  await registerPushToken(guide);
  const fields = { id: randomUUID(), text: 'Where is the bus?' };

  await Promise.all([createMessage(pilgrim, direct, fields), createMessage(pilgrim, direct, fields)]);

  expect(await deliverPushes(server, guide)).toMatchObject([
    { title: 'Aisha Demir', body: 'Where is the bus?', route: `/tours/${tour.id}/chat/${direct.id}` },
  ]);
});

it("names an image in the recipient's language", async () => {
  const { admin, tour, guide } = await createChatTour(server);
  const pilgrim = await createApprovedPilgrim(admin, tour, { locale: 'tr' });
  await registerPushToken(pilgrim);
  const imageKey = await uploadFile(guide, createSamplePng());

  await createMessage(guide, await getDirectConversation(guide, tour, pilgrim), { text: '', imageKey });

  expect(await deliverPushes(server, pilgrim)).toMatchObject([{ body: 'Fotoğraf' }]);
});

it('pushes no group message by default', async () => {
  const { guide, pilgrim, group } = await createChatTour(server);
  await registerPushToken(pilgrim);

  await createMessage(guide, group);

  expect(await deliverPushes(server, pilgrim)).toEqual([]);
});

it("pushes other members' group messages to a user who has turned them on", async () => {
  const { tour, guide, pilgrim, group } = await createChatTour(server);
  await registerPushToken(pilgrim);
  await pilgrim.patch('/me/notification-preferences', { groupMessage: true });

  await createMessage(guide, group, { text: 'We leave now' });
  await createMessage(pilgrim, group, { text: 'Coming' });

  expect(await deliverPushes(server, pilgrim)).toMatchObject([{ title: tour.title, body: 'Yusuf Kaya: We leave now' }]);
});
