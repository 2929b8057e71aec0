import { createSharedFile, postSharedFile, TRUNCATED_PDF } from '@qafila/dev/testing/documentFixtures';
import { createTourWithParty } from '@qafila/dev/testing/travellerFixtures';
import { expect, it } from 'vitest';

import {
  createApprovedPilgrim,
  createAssignedStaff,
  createSilentMp3,
  deliverPushes,
  registerPushToken,
  setUpTestServer,
  uploadFile,
} from '../../../test-utils';

const server = setUpTestServer();

it('lists a group file with its type and size', async () => {
  const { admin, tour, pilgrim } = await createTourWithParty(server);

  await createSharedFile(admin, tour);

  expect((await pilgrim.get(`/tours/${tour.id}/shared-files`)).json().items).toMatchObject([
    { travellerId: null, mime: 'application/pdf', byteCount: TRUNCATED_PDF.length },
  ]);
});

it('serves a group file to a guide without canReviewDocs', async () => {
  const { admin, tour } = await createTourWithParty(server);
  const guide = await createAssignedStaff(admin, tour);
  const { fileKey } = await createSharedFile(admin, tour);

  expect((await guide.get(`/files/${fileKey}`)).rawPayload).toEqual(TRUNCATED_PDF);
});

it('returns 403 for an upload by a guide without canReviewDocs', async () => {
  const { admin, tour } = await createTourWithParty(server);

  expect((await postSharedFile(await createAssignedStaff(admin, tour), tour)).statusCode).toBe(403);
});

it('returns 400 when travellerId is omitted', async () => {
  const { admin, tour } = await createTourWithParty(server);

  const response = await postSharedFile(admin, tour, { travellerId: undefined });

  expect(response.json().fields).toEqual({ travellerId: { code: 'required' } });
});

it("returns 404 for another tour's traveller", async () => {
  const { admin, tour } = await createTourWithParty(server);
  const { travellers } = await createTourWithParty(server);

  expect((await postSharedFile(admin, tour, { travellerId: travellers[0].id })).statusCode).toBe(404);
});

it('returns 415 for audio', async () => {
  const { admin, tour } = await createTourWithParty(server);
  const fileKey = await uploadFile(admin, createSilentMp3());

  expect((await postSharedFile(admin, tour, { fileKey })).statusCode).toBe(415);
});

it('sends the push for a personal file to its account holder only', async () => {
  const { admin, tour, pilgrim, travellers } = await createTourWithParty(server);
  const otherPilgrim = await createApprovedPilgrim(admin, tour);
  await Promise.all([registerPushToken(pilgrim), registerPushToken(otherPilgrim)]);

  await createSharedFile(admin, tour, { travellerId: travellers[0].id });

  expect(await deliverPushes(server, pilgrim)).toMatchObject([{ body: 'Your visa is ready.' }]);
  expect(await deliverPushes(server, otherPilgrim)).toEqual([]);
});

it('deletes the bytes of a removed file', async () => {
  const { admin, tour } = await createTourWithParty(server);
  const { id, fileKey } = await createSharedFile(admin, tour);

  await admin.delete(`/tours/${tour.id}/shared-files/${id}`);

  expect(await server.context.fileStorage.openFile(fileKey)).toBeUndefined();
});

it("returns 404 for removing another tour's file", async () => {
  const { admin, tour } = await createTourWithParty(server);
  const { id } = await createSharedFile(admin, tour);
  const other = await createTourWithParty(server);

  expect((await other.admin.delete(`/tours/${other.tour.id}/shared-files/${id}`)).statusCode).toBe(404);
});
