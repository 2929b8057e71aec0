import { setRoom } from '@qafila/dev/testing/guideFixtures';
import { describe, expect, it } from 'vitest';

import {
  connectSocket,
  createAdmin,
  createApprovedPilgrim,
  createContentItem,
  createPilgrim,
  createTravellingGroup,
  setUpTestServer,
} from '../../../test-utils';

const server = setUpTestServer();

const fetchRoster = async (staff, tour) => (await staff.get(`/tours/${tour.id}/roster`)).json().items;
const fetchOwnRooms = async (pilgrim, tour) => (await pilgrim.get(`/me/tours/${tour.id}/rooms`)).json().items;

async function createGroupWithHotel() {
  const group = await createTravellingGroup(server);
  return { ...group, hotel: await createContentItem(group.leader, group.tour, 'hotels') };
}

describe('roster', () => {
  it('lists a party with its phone, note, travellers and rooms', async () => {
    const { admin, leader, tour, hotel } = await createGroupWithHotel();
    const pilgrim = await createApprovedPilgrim(admin, tour, {
      fullName: 'Zehra Koç',
      companions: 1,
      note: 'Diabetic',
    });
    await setRoom(leader, pilgrim, hotel, '412');

    expect((await fetchRoster(leader, tour)).at(-1)).toMatchObject({
      userId: pilgrim.id,
      phone: pilgrim.phone,
      note: 'Diabetic',
      travellers: [{ fullName: 'Zehra Koç' }, { fullName: null }],
      rooms: [{ hotelId: hotel.id, roomNumber: '412' }],
    });
  });

  it('sorts a letter with a diacritic next to its base letter', async () => {
    const { admin, tour } = await createTravellingGroup(server);
    await createApprovedPilgrim(admin, tour, { fullName: 'İbrahim Koç' });

    const names = (await fetchRoster(admin, tour)).map(({ fullName }) => fullName);

    expect(names).toEqual(['Aisha Demir', 'İbrahim Koç', 'Omar Şahin']);
  });

  it('omits a cancelled party', async () => {
    const { admin, tour, pilgrim, otherPilgrim } = await createTravellingGroup(server);

    await admin.post(`/requests/${pilgrim.request.id}/cancel`);

    expect(await fetchRoster(admin, tour)).toMatchObject([{ userId: otherPilgrim.id }]);
  });

  it('returns 403 to a pilgrim', async () => {
    const { tour, pilgrim } = await createTravellingGroup(server);

    expect((await pilgrim.get(`/tours/${tour.id}/roster`)).statusCode).toBe(403);
  });

  it("returns 403 to another agency's admin", async () => {
    const { tour } = await createTravellingGroup(server);
    const otherAdmin = await createAdmin(server);

    expect((await otherAdmin.get(`/tours/${tour.id}/roster`)).statusCode).toBe(403);
  });
});

describe('rooms', () => {
  it('returns a room to its own party only', async () => {
    const { leader, tour, hotel, pilgrim, otherPilgrim } = await createGroupWithHotel();

    await setRoom(leader, pilgrim, hotel, '412');

    expect(await fetchOwnRooms(pilgrim, tour)).toEqual([{ hotelId: hotel.id, roomNumber: '412' }]);
    expect(await fetchOwnRooms(otherPilgrim, tour)).toEqual([]);
  });

  it('leaves the tour content unchanged', async () => {
    const { leader, tour, hotel, pilgrim } = await createGroupWithHotel();
    const expectedContent = (await pilgrim.get(`/tours/${tour.id}/content`)).json();

    await setRoom(leader, pilgrim, hotel, '412');

    expect((await pilgrim.get(`/tours/${tour.id}/content`)).json()).toEqual(expectedContent);
  });

  it('notifies the party, and no other pilgrim', async () => {
    const { leader, tour, hotel, pilgrim, otherPilgrim } = await createGroupWithHotel();
    const partyClient = await connectSocket(server, pilgrim);
    const otherClient = await connectSocket(server, otherPilgrim);

    await setRoom(leader, pilgrim, hotel, '412');

    expect(await partyClient.getReceivedEvents('tour:updated')).toEqual([{ tourId: tour.id }]);
    expect(await otherClient.getReceivedEvents('tour:updated')).toEqual([]);
  });

  it.each([
    ['replaces the room', '414, 416', ['414, 416']],
    ['converts Arabic digits', ' ٤١٥ ', ['415']],
    ['removes the room for blank text', ' ', []],
    ['removes the room for text with only a direction mark', '\u200F', []],
  ])('%s', async (_title, roomNumber, expectedRoomNumbers) => {
    const { leader, tour, hotel, pilgrim } = await createGroupWithHotel();
    await setRoom(leader, pilgrim, hotel, '412');

    await setRoom(leader, pilgrim, hotel, roomNumber);

    expect((await fetchOwnRooms(pilgrim, tour)).map((room) => room.roomNumber)).toEqual(expectedRoomNumbers);
  });

  it('names the limit when the room number is too long', async () => {
    const { leader, hotel, pilgrim } = await createGroupWithHotel();

    const response = await setRoom(leader, pilgrim, hotel, '1'.repeat(31));

    expect(response.json().fields).toEqual({ roomNumber: { code: 'tooLong', limit: 30 } });
  });

  it('returns 403 when a pilgrim sets a room', async () => {
    const { hotel, pilgrim } = await createGroupWithHotel();

    expect((await setRoom(pilgrim, pilgrim, hotel, '412')).statusCode).toBe(403);
  });

  it("returns 404 for another tour's hotel", async () => {
    const { leader, tour, pilgrim } = await createTravellingGroup(server);
    const { hotel: otherHotel } = await createGroupWithHotel();

    expect((await setRoom(leader, pilgrim, { ...otherHotel, tourId: tour.id }, '412')).statusCode).toBe(404);
  });

  it('returns 404 for a user without an approved request', async () => {
    const { leader, hotel } = await createGroupWithHotel();

    expect((await setRoom(leader, await createPilgrim(server), hotel, '412')).statusCode).toBe(404);
  });

  it('deletes the rooms with their hotel', async () => {
    const { leader, tour, hotel, pilgrim } = await createGroupWithHotel();
    await setRoom(leader, pilgrim, hotel, '412');

    await leader.delete(`/tours/${tour.id}/hotels/${hotel.id}`);

    expect(await fetchOwnRooms(pilgrim, tour)).toEqual([]);
  });
});
