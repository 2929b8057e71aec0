import { createDocument, postDocument, TRUNCATED_PDF } from '@qafila/dev/testing/documentFixtures';
import { createTourWithParty, fetchTravellers } from '@qafila/dev/testing/travellerFixtures';
import { addCalendarDays } from '@qafila/domain';
import { describe, expect, it } from 'vitest';

import { deliverPushes, getRelativeDate, registerPushToken, setUpTestServer, uploadFile } from '../../../test-utils';

const logLines = [];
const server = setUpTestServer({ logger: { level: 'trace', stream: { write: (line) => logLines.push(line) } } });

async function createSubmittedPassport() {
  const party = await createTourWithParty(server);
  return { ...party, passport: await createDocument(party.pilgrim, party.tour) };
}

describe('submission', () => {
  it.each([
    [180, 201],
    [179, 409],
  ])('answers an expiry %i days after the tour with %i', async (dayCount, expectedStatus) => {
    const { pilgrim, tour } = await createTourWithParty(server);

    const response = await postDocument(pilgrim, tour, { expiryDate: addCalendarDays(tour.endDate, dayCount) });

    expect(response.statusCode).toBe(expectedStatus);
  });

  it('replaces a passport that a later end date has made too short', async () => {
    const { admin, pilgrim, tour } = await createTourWithParty(server);
    await createDocument(pilgrim, tour, { expiryDate: addCalendarDays(tour.endDate, 180) });
    await admin.patch(`/tours/${tour.id}`, { endDate: addCalendarDays(tour.endDate, 1) });

    await createDocument(pilgrim, tour, { number: 'U87654321' });

    expect((await pilgrim.get(`/tours/${tour.id}/documents`)).json().items).toMatchObject([{ number: 'U87654321' }]);
  });

  it('normalises a number as typed', async () => {
    const { pilgrim, tour } = await createTourWithParty(server);

    expect((await createDocument(pilgrim, tour, { number: ' u ١٢٣-45678' })).number).toBe('U12345678');
  });

  it.each(['surname', 'givenNames'])('accepts an empty %s', async (fieldName) => {
    const { pilgrim, tour } = await createTourWithParty(server);

    expect((await createDocument(pilgrim, tour, { [fieldName]: '' }))[fieldName]).toBe('');
  });

  it.each([
    ['surname', { surname: ' ', givenNames: '' }],
    ['number', { number: 'U123<456' }],
    ['nationality', { nationality: 'ZZZ' }],
    ['birthDate', { birthDate: getRelativeDate(2) }],
  ])('returns 400 for an invalid %s', async (fieldName, fields) => {
    const { pilgrim, tour } = await createTourWithParty(server);

    const response = await postDocument(pilgrim, tour, fields);

    expect(response.statusCode).toBe(400);
    expect(Object.keys(response.json().fields)).toEqual([fieldName]);
  });

  it('returns 415 for a PDF as the image', async () => {
    const { pilgrim, tour } = await createTourWithParty(server);
    const imageKey = await uploadFile(pilgrim, TRUNCATED_PDF);

    expect((await postDocument(pilgrim, tour, { imageKey })).statusCode).toBe(415);
  });

  it('stores one of two concurrent passports of a traveller', async () => {
    const { pilgrim, tour } = await createTourWithParty(server);

    const responses = await Promise.all([postDocument(pilgrim, tour), postDocument(pilgrim, tour)]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([201, 409]);
  });

  it('names an unnamed companion from the passport', async () => {
    const { pilgrim, tour, travellers } = await createTourWithParty(server, { companions: 1 });

    await createDocument(pilgrim, tour, { travellerId: travellers[1].id, surname: 'DEMIR', givenNames: 'HATICE NUR' });

    expect((await fetchTravellers(pilgrim, tour))[1].fullName).toBe('Hatice Nur Demir');
  });
});

describe('resubmission', () => {
  it('replaces the rejected document', async () => {
    const { admin, pilgrim, tour, passport } = await createSubmittedPassport();
    await admin.post(`/documents/${passport.id}/reject`, { reason: 'Blurred' });

    const replacement = await createDocument(pilgrim, tour);

    expect((await admin.get(`/tours/${tour.id}/documents`)).json().items).toEqual([replacement]);
  });

  it("deletes the rejected document's image", async () => {
    const { admin, pilgrim, tour, passport } = await createSubmittedPassport();
    await admin.post(`/documents/${passport.id}/reject`, { reason: 'Blurred' });

    await createDocument(pilgrim, tour);

    expect(await server.context.fileStorage.openFile(passport.imageKey)).toBeUndefined();
  });

  it('keeps the image when its key is sent again', async () => {
    const { admin, pilgrim, tour, passport } = await createSubmittedPassport();
    await admin.post(`/documents/${passport.id}/reject`, { reason: 'Wrong number' });

    await createDocument(pilgrim, tour, { imageKey: passport.imageKey });

    expect((await admin.get(`/files/${passport.imageKey}`)).statusCode).toBe(200);
  });
});

describe('review', () => {
  it('requires a reason for a rejection', async () => {
    const { admin, passport } = await createSubmittedPassport();

    expect((await admin.post(`/documents/${passport.id}/reject`, { reason: ' ' })).statusCode).toBe(400);
  });

  it("returns 403 for the pilgrim's own approval", async () => {
    const { pilgrim, passport } = await createSubmittedPassport();

    expect((await pilgrim.post(`/documents/${passport.id}/approve`)).statusCode).toBe(403);
  });

  it('refuses to approve a rejected document', async () => {
    const { admin, passport } = await createSubmittedPassport();
    await admin.post(`/documents/${passport.id}/reject`, { reason: 'Blurred' });

    expect((await admin.post(`/documents/${passport.id}/approve`)).json().code).toBe('DOCUMENT_STATUS_CONFLICT');
  });

  it('refuses to approve a document that a later endDate has made too short', async () => {
    const { admin, pilgrim, tour } = await createTourWithParty(server);
    const passport = await createDocument(pilgrim, tour, { expiryDate: addCalendarDays(tour.endDate, 180) });
    await admin.patch(`/tours/${tour.id}`, { endDate: addCalendarDays(tour.endDate, 1) });

    expect((await admin.post(`/documents/${passport.id}/approve`)).json().code).toBe('DOCUMENT_EXPIRES_TOO_SOON');
  });

  it('sends a push without the reason', async () => {
    const { admin, pilgrim, tour, passport } = await createSubmittedPassport();
    await registerPushToken(pilgrim);

    await admin.post(`/documents/${passport.id}/reject`, { reason: 'U12345678 is cancelled' });

    expect(await deliverPushes(server, pilgrim)).toMatchObject([
      { body: 'Please send your document again. Tap to see why.', route: `/tours/${tour.id}/documents` },
    ]);
  });
});

it('logs no document data', async () => {
  const { admin, pilgrim, tour, passport } = await createSubmittedPassport();
  await postDocument(pilgrim, tour);
  await admin.get(`/files/${passport.imageKey}`);

  const log = logLines.join('');

  expect(log).toContain('/tours/:tourId/documents');
  for (const value of [passport.number, passport.surname, passport.birthDate, passport.imageKey]) {
    expect(log).not.toContain(value);
  }
});
