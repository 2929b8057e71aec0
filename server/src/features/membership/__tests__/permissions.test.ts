import { describe, expect, it } from 'vitest';

import {
  createAdmin,
  createApprovedPilgrim,
  createAssignedStaff,
  createJoinRequest,
  createPilgrim,
  createPublishedTour,
  createStaff,
  getContentInputs,
  setUpTestServer,
} from '../../../test-utils';

const server = setUpTestServer();

const MEMBER_FACTORIES = {
  pilgrim: (admin, tour) => createApprovedPilgrim(admin, tour),
  guide: (admin, tour) => createAssignedStaff(admin, tour),
  leader: (admin, tour) => createAssignedStaff(admin, tour, { staffRole: 'leader' }),
  admin: (admin) => admin,
};

const STAFF = ['guide', 'leader', 'admin'];

const PERMISSION_TABLE = [
  ['read content', ['pilgrim', ...STAFF], (user, tour) => user.get(`/tours/${tour.id}/content`)],
  ...['programme', 'hotels', 'legs', 'rituals', 'announcements'].map((collection) => [
    `add to ${collection}`,
    STAFF,
    (user, tour) => user.post(`/tours/${tour.id}/${collection}`, getContentInputs(tour)[collection]),
  ]),
  ['list requests', STAFF, (user, tour) => user.get(`/tours/${tour.id}/requests`)],
  ...['approve', 'reject', 'waitlist'].map((action) => [
    `${action} a request`,
    ['leader', 'admin'],
    async (user, tour) => {
      const request = await createJoinRequest(await createPilgrim(server), tour);
      return user.post(`/requests/${request.id}/${action}`, { reason: 'A reason' });
    },
  ]),
  [
    'cancel an approved request',
    ['admin'],
    async (user, tour, admin) => user.post(`/requests/${(await createApprovedPilgrim(admin, tour)).request.id}/cancel`),
  ],
  ['edit the tour', ['admin'], (user, tour) => user.patch(`/tours/${tour.id}`, { title: 'Renamed' })],
  ['publish the tour', ['admin'], (user, tour) => user.post(`/tours/${tour.id}/publish`)],
  ['close the tour', ['admin'], (user, tour) => user.post(`/tours/${tour.id}/close`)],
  [
    'assign staff',
    ['admin'],
    async (user, tour, admin) =>
      user.put(`/tours/${tour.id}/staff/${(await createStaff(admin)).id}`, { staffRole: 'guide' }),
  ],
];

describe.each(PERMISSION_TABLE)('%s', (_action, expectedRoles, sendRequest) => {
  it(`is allowed to ${expectedRoles.join(', ')} only`, async () => {
    const admin = await createAdmin(server);
    const tour = await createPublishedTour(admin);
    const allowedRoles = [];

    for (const [role, createMember] of Object.entries(MEMBER_FACTORIES)) {
      const { statusCode } = await sendRequest(await createMember(admin, tour), tour, admin);
      if (statusCode < 300) allowedRoles.push(role);
    }

    expect(allowedRoles).toEqual(expectedRoles);
  });

  it("is refused to another agency's admin", async () => {
    const admin = await createAdmin(server);

    const response = await sendRequest(await createAdmin(server), await createPublishedTour(admin), admin);

    expect(response.statusCode).toBeOneOf([403, 404]);
  });
});
