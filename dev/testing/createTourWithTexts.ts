import { LIMITS, type Tour } from '@qafila/domain';

import { createMessage, getGroupConversation } from './chatFixtures';
import { createContentItem } from './contentFixtures';
import { createDocument, createSharedFile } from './documentFixtures';
import { setRoom } from './guideFixtures';
import { uploadPing } from './locationFixtures';
import { readBody, type TestApi } from './TestApi';
import {
  createApprovedPilgrim,
  createAssignedStaff,
  createJoinRequest,
  createPublishedTour,
  getRelativeDate,
} from './tourFixtures';
import { fetchTravellers } from './travellerFixtures';
import { createAdmin, createPilgrim, type TestUser } from './userFixtures';

const ROOM_NUMBER_LENGTH = 30;

type FieldTexts = Record<'name' | 'address' | 'note' | 'body' | 'roomNumber', string>;

async function createContent(leader: TestUser, pilgrim: TestUser, tour: Tour, texts: FieldTexts): Promise<void> {
  const { name, address, body, roomNumber } = texts;
  const prayerTexts = { arabic: body, transliteration: body, translation: body };
  const hotel = await createContentItem(leader, tour, 'hotels', {
    name,
    city: name,
    address,
    arabicName: name,
    arabicAddress: address,
  });
  await setRoom(leader, pilgrim, hotel, roomNumber);
  await createContentItem(leader, tour, 'programme', { title: name, place: name });
  await createContentItem(leader, tour, 'legs', { carrier: name, number: name, from: name, to: name });
  await createContentItem(leader, tour, 'announcements', { title: name, body });
  await createContentItem(leader, tour, 'rituals', { title: name, reference: name, ...prayerTexts });
  await createMessage(leader, await getGroupConversation(leader, tour), { text: body });
}

async function createDocuments(admin: TestUser, pilgrim: TestUser, tour: Tour, texts: FieldTexts): Promise<void> {
  const { name, note } = texts;
  const [, companion] = await fetchTravellers(pilgrim, tour);
  await createDocument(pilgrim, tour, { surname: name, givenNames: name });
  const rejectedDocument = await createDocument(pilgrim, tour, { travellerId: companion?.id, number: 'U87654321' });
  await readBody(admin.post(`/documents/${rejectedDocument.id}/reject`, { reason: note }));
  await readBody(pilgrim.patch(`/travellers/${companion?.id}`, { fullName: name }));
  await createSharedFile(admin, tour, { title: name });
}

/** Creates an agency with a tour that starts tomorrow. `getText` fills every field that a person can type in. */
export async function createTourWithTexts(api: TestApi, getText: (maxLength: number) => string, now: Date) {
  const texts = {
    name: getText(LIMITS.nameLength),
    address: getText(LIMITS.addressLength),
    note: getText(LIMITS.noteLength),
    body: getText(LIMITS.bodyLength),
    roomNumber: getText(ROOM_NUMBER_LENGTH),
  };
  const { name, note, body } = texts;

  const admin = await createAdmin(api, { fullName: name });
  await readBody(admin.patch('/agency', { name, contactPhone: '+902125550100' }));
  const tour = await createPublishedTour(admin, {
    title: name,
    description: body,
    departureCity: name,
    priceText: name,
    startDate: getRelativeDate(1),
  });
  const leader = await createAssignedStaff(admin, tour, { staffRole: 'leader', fullName: name });
  const pilgrim = await createApprovedPilgrim(admin, tour, { fullName: name, companions: 1, note });
  const applicant = await createPilgrim(api, { fullName: name });
  await createJoinRequest(applicant, tour, { note });
  await createContent(leader, pilgrim, tour, texts);
  await createDocuments(admin, pilgrim, tour, texts);
  await uploadPing(leader, tour, { at: now.toISOString() });

  return { admin, pilgrim, applicant, newPilgrim: await createPilgrim(api, { fullName: name }) };
}
