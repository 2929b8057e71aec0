import { createDocument, createSharedFile, postDocument, postSharedFile } from '@qafila/dev/testing/documentFixtures';
import { createTourWithParty } from '@qafila/dev/testing/travellerFixtures';
import { addCalendarDays } from '@qafila/domain';
import { describe, expect, it } from 'vitest';

import {
  createAdmin,
  createApprovedPilgrim,
  createAssignedStaff,
  createPublishedTour,
  createSamplePng,
  getGroupConversation,
  sendMessage,
  setUpTestServer,
  TEST_PASSWORD,
  uploadFile,
} from '../../../test-utils';
import { purgeExpiredDocuments } from '../documentDeletion';

const server = setUpTestServer();

async function createPartyWithRecords() {
  const party = await createTourWithParty(server, { companions: 1 });
  const travellerId = party.travellers[1].id;
  const passport = await createDocument(party.pilgrim, party.tour, { travellerId });
  const visa = await createSharedFile(party.admin, party.tour, { travellerId });
  return { ...party, passport, visa, keys: [passport.imageKey, visa.fileKey] };
}

function getDownloadStatuses(user, keys) {
  return Promise.all(keys.map(async (key) => (await user.get(`/files/${key}`)).statusCode));
}

async function countStoredFiles(keys) {
  const contents = await Promise.all(keys.map((key) => server.context.fileStorage.openFile(key)));
  for (const content of contents) content?.stream.destroy();
  return contents.filter(Boolean).length;
}

describe.each([
  ['another pilgrim', ({ admin, tour }) => createApprovedPilgrim(admin, tour)],
  ['a guide without canReviewDocs', ({ admin, tour }) => createAssignedStaff(admin, tour)],
  ["another agency's admin", () => createAdmin(server)],
])('%s', (_name, createUser) => {
  it.each(['documents', 'readiness', 'manifest', 'shared-files'])('gets nothing of the party from %s', async (path) => {
    const party = await createPartyWithRecords();
    const user = await createUser(party);

    const body = (await user.get(`/tours/${party.tour.id}/${path}`)).rawPayload.toString();

    expect(body).not.toContain(party.passport.number);
    expect(body).not.toContain(party.passport.travellerId);
  });

  it('gets 404 for the files, even with their keys', async () => {
    const party = await createPartyWithRecords();

    expect(await getDownloadStatuses(await createUser(party), party.keys)).toEqual([404, 404]);
  });

  it('gets 404 for a review', async () => {
    const party = await createPartyWithRecords();
    const user = await createUser(party);

    expect((await user.post(`/documents/${party.passport.id}/approve`)).statusCode).toBe(404);
  });
});

describe("attaching another user's key", () => {
  it("fails for a pilgrim's own document", async () => {
    const { admin, tour, passport } = await createPartyWithRecords();
    const otherPilgrim = await createApprovedPilgrim(admin, tour);

    expect((await postDocument(otherPilgrim, tour, { imageKey: passport.imageKey })).statusCode).toBe(404);
  });

  it("fails for another agency's shared file", async () => {
    const { passport } = await createPartyWithRecords();
    const other = await createTourWithParty(server);

    expect((await postSharedFile(other.admin, other.tour, { fileKey: passport.imageKey })).statusCode).toBe(404);
  });

  it('fails for a guide who reviews another tour', async () => {
    const { admin, passport } = await createPartyWithRecords();
    const otherTour = await createPublishedTour(admin);
    const guide = await createAssignedStaff(admin, otherTour, { canReviewDocs: true });

    expect((await postSharedFile(guide, otherTour, { fileKey: passport.imageKey })).statusCode).toBe(404);
  });
});

it('does not let a former reviewer attach a visa that they uploaded to a message', async () => {
  const { admin, tour, travellers } = await createTourWithParty(server);
  const guide = await createAssignedStaff(admin, tour, { canReviewDocs: true });
  const fileKey = await uploadFile(guide, createSamplePng());
  await createSharedFile(guide, tour, { travellerId: travellers[0].id, fileKey });
  await admin.put(`/tours/${tour.id}/staff/${guide.id}`, { staffRole: 'guide', canReviewDocs: false });

  const acknowledgement = await sendMessage(server, guide, await getGroupConversation(guide, tour), {
    imageKey: fileKey,
  });

  expect(acknowledgement).toMatchObject({ error: { code: 'NOT_FOUND' } });
});

it("returns 404 for a document of another party's traveller", async () => {
  const { admin, tour, travellers } = await createTourWithParty(server);
  const otherPilgrim = await createApprovedPilgrim(admin, tour);

  expect((await postDocument(otherPilgrim, tour, { travellerId: travellers[0].id })).statusCode).toBe(404);
});

it("serves a companion's files to the account holder", async () => {
  const { pilgrim, keys } = await createPartyWithRecords();

  expect(await getDownloadStatuses(pilgrim, keys)).toEqual([200, 200]);
});

it('serves the files to a guide with canReviewDocs', async () => {
  const { admin, tour, keys } = await createPartyWithRecords();
  const reviewer = await createAssignedStaff(admin, tour, { canReviewDocs: true });

  expect(await getDownloadStatuses(reviewer, keys)).toEqual([200, 200]);
});

it("hides a cancelled party's records from staff", async () => {
  const { admin, tour, pilgrim, keys } = await createPartyWithRecords();

  await admin.post(`/requests/${pilgrim.request.id}/cancel`);

  expect((await admin.get(`/tours/${tour.id}/documents`)).json().items).toEqual([]);
  expect((await admin.get(`/tours/${tour.id}/shared-files`)).json().items).toEqual([]);
  expect(await getDownloadStatuses(admin, keys)).toEqual([404, 404]);
});

describe('account deletion', () => {
  it("deletes the bytes of the party's documents and personal files", async () => {
    const { pilgrim, keys } = await createPartyWithRecords();

    await pilgrim.delete('/me', { password: TEST_PASSWORD });

    expect(await countStoredFiles(keys)).toBe(0);
  });

  it('deletes the bytes of a photo that was uploaded but never submitted', async () => {
    const { pilgrim } = await createTourWithParty(server);
    const key = await uploadFile(pilgrim, createSamplePng());

    await pilgrim.delete('/me', { password: TEST_PASSWORD });

    expect(await countStoredFiles([key])).toBe(0);
  });

  it('keeps the files that a reviewer uploaded for others', async () => {
    const { admin, tour, pilgrim, travellers } = await createTourWithParty(server);
    const reviewer = await createAssignedStaff(admin, tour, { canReviewDocs: true });
    const { fileKey } = await createSharedFile(reviewer, tour, { travellerId: travellers[0].id });

    const response = await reviewer.delete('/me', { password: TEST_PASSWORD });

    expect(response.statusCode).toBe(204);
    expect(await getDownloadStatuses(pilgrim, [fileKey])).toEqual([200]);
  });
});

describe('retention', () => {
  function purgeAfterTour(tour, dayCount) {
    server.setDate(addCalendarDays(tour.endDate, dayCount));
    return purgeExpiredDocuments(server.context);
  }

  it.each([
    [89, 2],
    [90, 0],
  ])('%i days after the tour leaves %i personal files on disk', async (dayCount, expectedFileCount) => {
    const { tour, keys } = await createPartyWithRecords();

    await purgeAfterTour(tour, dayCount);

    expect(await countStoredFiles(keys)).toBe(expectedFileCount);
  });

  it("deletes a cancelled party's bytes", async () => {
    const { admin, tour, pilgrim, keys } = await createPartyWithRecords();
    await admin.post(`/requests/${pilgrim.request.id}/cancel`);

    await purgeAfterTour(tour, 90);

    expect(await countStoredFiles(keys)).toBe(0);
  });

  it("keeps the group's files", async () => {
    const { admin, tour } = await createTourWithParty(server);
    const { fileKey } = await createSharedFile(admin, tour);

    await purgeAfterTour(tour, 90);

    expect(await countStoredFiles([fileKey])).toBe(1);
  });
});
