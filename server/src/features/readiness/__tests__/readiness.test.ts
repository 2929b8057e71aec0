import { createDocument, createSharedFile } from '@qafila/dev/testing/documentFixtures';
import { createTourWithParty } from '@qafila/dev/testing/travellerFixtures';
import { addCalendarDays, getPassportState } from '@qafila/domain';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../../test-utils';

const server = setUpTestServer();

async function fetchReadiness({ admin, tour }) {
  return (await admin.get(`/tours/${tour.id}/readiness`)).json().items;
}

async function fetchManifestLines({ admin, tour }, locale = 'en') {
  return (await admin.get(`/tours/${tour.id}/manifest?locale=${locale}`)).rawPayload.toString().split('\r\n');
}

describe('readiness', () => {
  it("reports each traveller's own passport and visa", async () => {
    const party = await createTourWithParty(server, { companions: 1 });
    await createDocument(party.pilgrim, party.tour);
    await createSharedFile(party.admin, party.tour, { travellerId: party.travellers[1].id });

    expect(await fetchReadiness(party)).toMatchObject([
      { documentStatuses: { passport: 'submitted', id_card: null }, hasVisa: false },
      { documentStatuses: { passport: null, id_card: null }, hasVisa: true },
    ]);
  });

  it('counts a group ticket for every traveller', async () => {
    const party = await createTourWithParty(server, { companions: 1 });
    await createSharedFile(party.admin, party.tour, { kind: 'ticket' });

    expect(await fetchReadiness(party)).toMatchObject([{ hasTicket: true }, { hasTicket: true }]);
  });

  it('flags an approved passport that a later endDate has made too short', async () => {
    const { admin, pilgrim, tour } = await createTourWithParty(server);
    const passport = await createDocument(pilgrim, tour, { expiryDate: addCalendarDays(tour.endDate, 180) });
    await admin.post(`/documents/${passport.id}/approve`);

    await admin.patch(`/tours/${tour.id}`, { endDate: addCalendarDays(tour.endDate, 1) });

    expect((await fetchReadiness({ admin, tour })).map(getPassportState)).toEqual(['expiring']);
  });
});

describe('manifest', () => {
  it('starts with a byte order mark', async () => {
    expect((await fetchManifestLines(await createTourWithParty(server)))[0]).toMatch(/^\uFEFFTraveller,Booked by,/);
  });

  it('uses semicolons in Turkish', async () => {
    expect((await fetchManifestLines(await createTourWithParty(server), 'tr'))[0]).toContain('Yolcu;Kayıt sahibi;');
  });

  it("has the passport's fields", async () => {
    const party = await createTourWithParty(server);
    const { expiryDate } = await createDocument(party.pilgrim, party.tour);

    expect((await fetchManifestLines(party))[1]).toBe(
      `Aisha Demir,Aisha Demir,SAHIN,ZEHRA,U12345678,TUR,F,1958-03-14,${expiryDate},In review,No,No`,
    );
  });

  it.each([
    ['خديجة Işıl Öğüt', 'خديجة Işıl Öğüt'],
    ['=1+1', "'=1+1"],
    ['Ali;=1+1', '"Ali;=1+1"'],
    ['Ali\n=1+1', '"Ali\n=1+1"'],
  ])('writes the name %j as %j', async (fullName, expectedCell) => {
    const party = await createTourWithParty(server, { companions: 1 });
    await party.pilgrim.patch(`/travellers/${party.travellers[1].id}`, { fullName });

    expect((await fetchManifestLines(party))[2].split(',')[0]).toBe(expectedCell);
  });

  it('keeps the leading zero of a numeric passport number', async () => {
    const party = await createTourWithParty(server);
    await createDocument(party.pilgrim, party.tour, { number: '012345678' });

    expect((await fetchManifestLines(party))[1]).toContain(",'012345678,");
  });
});
