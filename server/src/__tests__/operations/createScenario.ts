import {
  createAdmin,
  createApprovedPilgrim,
  createAssignedStaff,
  createJoinRequest,
  createMessage,
  createPilgrim,
  createPublishedTour,
  getDirectConversation,
  getGroupConversation,
  getRelativeDate,
  readBody,
  uploadPing,
  type TestServer,
} from '../../test-utils';

/** Personal data of `pilgrim`. Each value is distinctive, so that a test can search any output for it. */
export const PERSONAL_DATA = {
  phone: '+905329876543',
  requestNote: 'Needs a wheelchair',
  roomNumber: 'Suite 1204',
  directMessage: 'I have lost my insulin',
  passportNumber: 'U98127364',
  birthDate: '1957-11-23',
  visaTitle: 'Visa 6120458837',
  latitude: 21.4187654,
  longitude: 39.8254321,
};

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

async function createNonMembers(admin, tour) {
  const applicant = await createPilgrim(admin.api);
  await createJoinRequest(applicant, tour);
  const removedPilgrim = await createApprovedPilgrim(admin, tour);
  await readBody(admin.post(`/requests/${removedPilgrim.request.id}/cancel`));
  const removedLeader = await createAssignedStaff(admin, tour, { staffRole: 'leader', canReviewDocs: true });
  await admin.delete(`/tours/${tour.id}/staff/${removedLeader.id}`);
  const otherAgencyAdmin = await createAdmin(admin.api);
  const otherAgencyTour = await createPublishedTour(otherAgencyAdmin, { startDate: tour.startDate });
  const nonMember = await createApprovedPilgrim(otherAgencyAdmin, otherAgencyTour);
  return { applicant, removedPilgrim, removedLeader, otherAgencyAdmin, otherAgencyTour, nonMember };
}

/** A tour in its active window, with one user for each signed-in caller of callers.ts. Create one per database. */
export async function createScenario(server: TestServer) {
  const admin = await createAdmin(server);
  const tour = await createPublishedTour(admin, { startDate: getRelativeDate(2), quota: 1000 });
  const guide = await createAssignedStaff(admin, tour);
  const { phone, requestNote, directMessage, latitude, longitude } = PERSONAL_DATA;
  const pilgrim = await createApprovedPilgrim(admin, tour, { companions: 1, note: requestNote, phone });
  const directConversation = await getDirectConversation(pilgrim, tour, guide);
  await createMessage(pilgrim, directConversation, { text: directMessage });
  await uploadPing(pilgrim, tour, { lat: latitude, lng: longitude });

  return {
    server,
    tour,
    admin,
    guide,
    pilgrim,
    directConversation,
    groupConversation: await getGroupConversation(pilgrim, tour),
    leader: await createAssignedStaff(admin, tour, { staffRole: 'leader' }),
    reviewer: await createAssignedStaff(admin, tour, { canReviewDocs: true }),
    otherPilgrim: await createApprovedPilgrim(admin, tour),
    ...(await createNonMembers(admin, tour)),
  };
}
