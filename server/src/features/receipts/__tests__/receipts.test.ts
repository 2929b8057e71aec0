import { randomUUID } from 'node:crypto';

import { fetchReceiptSummaries, reportReceipts } from '@qafila/dev/testing/guideFixtures';
import { expect, it } from 'vitest';

import {
  connectSocket,
  createAdmin,
  createContentItem,
  createPilgrim,
  createTravellingGroup,
  setUpTestServer,
} from '../../../test-utils';

const server = setUpTestServer();

async function createGroupWithAnnouncement() {
  const group = await createTravellingGroup(server);
  return { ...group, announcement: await createContentItem(group.leader, group.tour, 'announcements') };
}

it('lists the pilgrims without a receipt', async () => {
  const { leader, tour, announcement, pilgrim, otherPilgrim } = await createGroupWithAnnouncement();

  await reportReceipts(pilgrim, [announcement]);

  expect(await fetchReceiptSummaries(leader, tour)).toEqual([
    { announcementId: announcement.id, recipientCount: 2, unseenUserIds: [otherPilgrim.id] },
  ]);
});

it('stops counting a cancelled pilgrim', async () => {
  const { admin, tour, pilgrim, otherPilgrim } = await createGroupWithAnnouncement();

  await admin.post(`/requests/${pilgrim.request.id}/cancel`);

  expect(await fetchReceiptSummaries(admin, tour)).toMatchObject([
    { recipientCount: 1, unseenUserIds: [otherPilgrim.id] },
  ]);
});

it('stores the rest of a batch that names a missing announcement', async () => {
  const { leader, tour, announcement, pilgrim, otherPilgrim } = await createGroupWithAnnouncement();

  await reportReceipts(pilgrim, [{ id: randomUUID() }, announcement]);

  expect(await fetchReceiptSummaries(leader, tour)).toMatchObject([{ unseenUserIds: [otherPilgrim.id] }]);
});

it("does not change the tour's revision", async () => {
  const { tour, announcement, pilgrim } = await createGroupWithAnnouncement();
  const expectedRevision = (await pilgrim.get(`/tours/${tour.id}/content`)).json().revision;

  await reportReceipts(pilgrim, [announcement]);

  expect((await pilgrim.get(`/tours/${tour.id}/content`)).json().revision).toBe(expectedRevision);
});

it('emits a repeated receipt to staff once', async () => {
  const { leader, tour, announcement, pilgrim } = await createGroupWithAnnouncement();
  const leaderClient = await connectSocket(server, leader);

  await reportReceipts(pilgrim, [announcement, announcement]);
  await reportReceipts(pilgrim, [announcement]);

  expect(await leaderClient.getReceivedEvents('announcement:seen')).toEqual([
    { tourId: tour.id, announcementId: announcement.id, userId: pilgrim.id },
  ]);
});

it('does not emit a receipt to another pilgrim', async () => {
  const { announcement, pilgrim, otherPilgrim } = await createGroupWithAnnouncement();
  const otherClient = await connectSocket(server, otherPilgrim);

  await reportReceipts(pilgrim, [announcement]);

  expect(await otherClient.getReceivedEvents('announcement:seen')).toEqual([]);
});

it('ignores a receipt from a user who is not a member', async () => {
  const { leader, announcement } = await createGroupWithAnnouncement();
  const leaderClient = await connectSocket(server, leader);

  await reportReceipts(await createPilgrim(server), [announcement]);

  expect(await leaderClient.getReceivedEvents('announcement:seen')).toEqual([]);
});

it('returns 403 when a pilgrim reads the receipts', async () => {
  const { tour, pilgrim } = await createGroupWithAnnouncement();

  expect((await pilgrim.get(`/tours/${tour.id}/announcement-receipts`)).statusCode).toBe(403);
});

it("returns 403 when another agency's admin reads the receipts", async () => {
  const { tour } = await createGroupWithAnnouncement();
  const otherAdmin = await createAdmin(server);

  expect((await otherAdmin.get(`/tours/${tour.id}/announcement-receipts`)).statusCode).toBe(403);
});

it.each([
  ['a malformed id', [{ id: 'abc' }]],
  ['more than 100 ids', Array.from({ length: 101 }, () => ({ id: randomUUID() }))],
])('returns 400 for %s', async (_title, announcements) => {
  expect((await reportReceipts(await createPilgrim(server), announcements)).statusCode).toBe(400);
});
