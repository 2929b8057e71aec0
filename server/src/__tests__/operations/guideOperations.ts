import { createContentItem } from '../../test-utils';

import { allowOnly, MEMBERS, SIGNED_IN, STAFF } from './callers';
import { PERSONAL_DATA } from './createScenario';
import { getTourParams, type Operation } from './Operation';

export const GUIDE_OPERATIONS: Operation[] = [
  { route: 'GET /tours/:tourId/roster', access: allowOnly(...STAFF), createInput: getTourParams },
  {
    route: 'PUT /tours/:tourId/roster/:userId/rooms/:hotelId',
    access: allowOnly(...STAFF),
    async createInput({ admin, pilgrim, tour }) {
      const hotel = await createContentItem(admin, tour, 'hotels');
      return {
        params: { tourId: tour.id, userId: pilgrim.id, hotelId: hotel.id },
        body: { roomNumber: PERSONAL_DATA.roomNumber },
      };
    },
  },
  { route: 'GET /me/tours/:tourId/rooms', access: allowOnly(...MEMBERS), createInput: getTourParams },
  {
    // An nonMember's ids are ignored, not refused, because one batch can span several tours.
    route: 'POST /me/announcement-receipts',
    access: allowOnly(...SIGNED_IN),
    async createInput({ admin, tour }) {
      const announcement = await createContentItem(admin, tour, 'announcements');
      return { body: { announcementIds: [announcement.id] } };
    },
  },
  { route: 'GET /tours/:tourId/announcement-receipts', access: allowOnly(...STAFF), createInput: getTourParams },
];
