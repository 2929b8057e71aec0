import { describe, expect, it } from 'vitest';

import {
  createApprovedPilgrim,
  createAssignedStaff,
  createChatTour,
  createJoinRequest,
  createMessage,
  createPilgrim,
  getDirectConversation,
  getGroupConversation,
  listConversations,
  sendMessage,
  setUpTestServer,
} from '../../../test-utils';

const server = setUpTestServer();

async function listTitles(user, tour) {
  return (await listConversations(user, tour)).map(({ kind, peer }) => peer?.fullName ?? kind);
}

describe('conversation list', () => {
  it('gives a pilgrim the group and a chat with staff assigned before or after the approval', async () => {
    const { admin, tour, pilgrim } = await createChatTour(server);

    await createAssignedStaff(admin, tour, { fullName: 'Meryem Aksoy' });

    expect(await listTitles(pilgrim, tour)).toEqual(['group', 'Meryem Aksoy', 'Yusuf Kaya']);
  });

  it('gives staff only the direct chats that have messages', async () => {
    const { admin, tour, guide, pilgrim } = await createChatTour(server);
    await createApprovedPilgrim(admin, tour, { fullName: 'Omar Çelik' });

    await createMessage(pilgrim, await getDirectConversation(pilgrim, tour, guide));

    expect(await listTitles(guide, tour)).toEqual(['group', 'Aisha Demir']);
  });

  it('drops the empty chat with a guide who is no longer assigned', async () => {
    const { admin, tour, guide, pilgrim } = await createChatTour(server);

    await admin.delete(`/tours/${tour.id}/staff/${guide.id}`);

    expect(await listTitles(pilgrim, tour)).toEqual(['group']);
  });

  it('returns 403 to a user outside the tour', async () => {
    const { tour } = await createChatTour(server);
    const nonMember = await createPilgrim(server);

    expect((await nonMember.get(`/tours/${tour.id}/conversations`)).statusCode).toBe(403);
  });
});

describe('direct chats', () => {
  it('gives both users the same conversation when they start it at once', async () => {
    const { admin, tour, guide } = await createChatTour(server);

    const [first, second] = await Promise.all([
      getDirectConversation(admin, tour, guide),
      getDirectConversation(guide, tour, admin),
    ]);

    expect(first.id).toBe(second.id);
  });

  it.each([
    ['another pilgrim', ({ admin, tour }) => createApprovedPilgrim(admin, tour)],
    ['the same pilgrim', ({ pilgrim }) => pilgrim],
    ["another agency's guide", async () => (await createChatTour(server)).guide],
  ])('refuses a chat between a pilgrim and %s', async (_title, getPeer) => {
    const chat = await createChatTour(server);
    const peer = await getPeer(chat);

    const response = await chat.pilgrim.post(`/tours/${chat.tour.id}/conversations`, { userId: peer.id });

    expect(response.statusCode).toBe(403);
  });

  it('refuses a message to a former guide who has joined the tour as a pilgrim', async () => {
    const { admin, tour, guide, pilgrim } = await createChatTour(server);
    const direct = await getDirectConversation(pilgrim, tour, guide);
    await admin.delete(`/agency/members/${guide.id}`);
    await admin.post(`/requests/${(await createJoinRequest(guide, tour)).id}/approve`);

    const { error } = await sendMessage(server, pilgrim, direct);

    expect(error.message).toBe('senderRole=pilgrim may not message peerRole=pilgrim');
  });

  it('offers a pilgrim no other pilgrim as a contact', async () => {
    const { admin, tour, pilgrim } = await createChatTour(server);
    await createApprovedPilgrim(admin, tour);

    const { items } = (await pilgrim.get(`/tours/${tour.id}/chat-contacts`)).json();

    expect(items.map(({ role }) => role)).toEqual(['guide', 'admin']);
  });

  it("hides the messages even from the agency's admin", async () => {
    const { admin, tour, guide, pilgrim } = await createChatTour(server);
    const direct = await getDirectConversation(pilgrim, tour, guide);

    expect((await admin.get(`/conversations/${direct.id}/messages`)).statusCode).toBe(404);
  });
});

describe('read marker', () => {
  it.each([
    ['never moves back', [2, 1]],
    ['never passes the last change', [50]],
  ])('%s', async (_title, sequences) => {
    const { tour, guide, pilgrim, group } = await createChatTour(server);
    await createMessage(guide, group);
    await createMessage(guide, group);

    for (const sequence of sequences) await pilgrim.put(`/conversations/${group.id}/read-marker`, { sequence });

    expect((await getGroupConversation(pilgrim, tour)).readSequence).toBe(2);
  });
});
