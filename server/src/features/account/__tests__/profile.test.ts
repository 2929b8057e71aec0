import { describe, expect, it } from 'vitest';

import {
  createAdmin,
  createApprovedPilgrim,
  createAssignedStaff,
  createContentItem,
  createJoinRequest,
  createPilgrim,
  createPublishedTour,
  createStaff,
  deliverPushes,
  registerPushToken,
  setUpTestServer,
  TEST_PASSWORD,
} from '../../../test-utils';
import { DECISION_PUSH_TEXT } from '../../requests/pushText';

const server = setUpTestServer();
const currentPassword = TEST_PASSWORD;

describe('PATCH /me', () => {
  it('ignores a role and an agency in the body', async () => {
    const { agencyId } = await createAdmin(server);
    const pilgrim = await createPilgrim(server);

    await pilgrim.patch('/me', { fullName: 'Aisha Kaya', role: 'admin', agencyId });

    expect((await pilgrim.get('/me')).json()).toMatchObject({
      fullName: 'Aisha Kaya',
      role: 'pilgrim',
      agencyId: null,
    });
  });

  it('stores a typed e-mail address and phone number in normalised form', async () => {
    const pilgrim = await createPilgrim(server);

    const response = await pilgrim.patch('/me', {
      email: ' Aİsha@Example.COM ',
      phone: '0533 123 45 67',
      region: 'TR',
      currentPassword,
    });

    expect(response.json()).toMatchObject({ email: 'aisha@example.com', phone: '+905331234567' });
  });

  it.each([{ email: 'new@example.com' }, { phone: '+905330000001' }, { phone: null }])(
    'requires the password for %o',
    async (fields) => {
      const pilgrim = await createPilgrim(server);

      expect((await pilgrim.patch('/me', fields)).json().fields).toEqual({ currentPassword: { code: 'required' } });
    },
  );

  it('refuses a new e-mail address with a wrong password', async () => {
    const pilgrim = await createPilgrim(server);

    const response = await pilgrim.patch('/me', { email: 'new@example.com', currentPassword: 'incorrect' });

    expect(response.json().code).toBe('INCORRECT_PASSWORD');
    expect((await pilgrim.get('/me')).json().email).toBe(pilgrim.email);
  });

  it("refuses another account's phone number", async () => {
    const { phone } = await createPilgrim(server);
    const pilgrim = await createPilgrim(server);

    expect((await pilgrim.patch('/me', { phone, currentPassword })).json().code).toBe('IDENTIFIER_TAKEN');
  });

  it('keeps one identifier to sign in with', async () => {
    const pilgrim = await createPilgrim(server);

    const response = await pilgrim.patch('/me', { email: '', phone: null, currentPassword });

    expect(response.json().fields).toEqual({ email: { code: 'invalidIdentifier' } });
  });

  it("keeps a staff member's phone number", async () => {
    const staff = await createStaff(await createAdmin(server));

    expect((await staff.patch('/me', { phone: '', currentPassword })).json().fields).toEqual({
      phone: { code: 'required' },
    });
  });

  it.each([[[]], [{ fullName: null }], [{ locale: 'fr' }], [{ email: { a: 1 } }]])(
    'returns 400 for the body %j',
    async (body) => {
      expect((await (await createPilgrim(server)).patch('/me', body)).statusCode).toBe(400);
    },
  );

  it.each([{ fullName: 'Yusuf Demir' }, { phone: '+905330000002' }])(
    "puts a staff member's %o into the tour's cached content",
    async (fields) => {
      const admin = await createAdmin(server);
      const tour = await createPublishedTour(admin);
      const guide = await createAssignedStaff(admin, tour);
      const { etag } = (await admin.get(`/tours/${tour.id}/content`)).headers;

      await guide.patch('/me', { ...fields, currentPassword });

      expect((await admin.get(`/tours/${tour.id}/content`, { 'if-none-match': etag })).json().staff).toMatchObject([
        fields,
      ]);
    },
  );

  it("puts an author's new name into the tour's cached content", async () => {
    const admin = await createAdmin(server, { phone: null });
    const tour = await createPublishedTour(admin);
    await createContentItem(admin, tour, 'announcements');
    await admin.get(`/tours/${tour.id}/content`);

    await admin.patch('/me', { fullName: 'Zeynep Kaya' });

    expect((await admin.get(`/tours/${tour.id}/content`)).json().announcements[0].authorName).toBe('Zeynep Kaya');
  });

  it('changes the language of later pushes', async () => {
    const admin = await createAdmin(server);
    const pilgrim = await createPilgrim(server);
    const request = await createJoinRequest(pilgrim, await createPublishedTour(admin));
    await registerPushToken(pilgrim);

    await pilgrim.patch('/me', { locale: 'ar' });
    await admin.post(`/requests/${request.id}/approve`);

    expect(await deliverPushes(server, pilgrim)).toMatchObject([{ body: DECISION_PUSH_TEXT.ar.approved }]);
  });
});

describe('PATCH /me/notification-preferences', () => {
  it('keeps the kinds that the body omits', async () => {
    const pilgrim = await createPilgrim(server);
    await pilgrim.patch('/me/notification-preferences', { groupMessage: true });

    const response = await pilgrim.patch('/me/notification-preferences', { sharedFile: false });

    expect(response.json()).toMatchObject({ announcement: true, groupMessage: true, sharedFile: false });
  });

  it.each([null, 'no', 0])('returns 400 for the value %j', async (announcement) => {
    const pilgrim = await createPilgrim(server);

    expect((await pilgrim.patch('/me/notification-preferences', { announcement })).statusCode).toBe(400);
  });

  it('stops the pushes of a disabled kind', async () => {
    const admin = await createAdmin(server);
    const tour = await createPublishedTour(admin);
    const pilgrim = await createApprovedPilgrim(admin, tour);
    await registerPushToken(pilgrim);
    await createContentItem(admin, tour, 'announcements', { body: 'Before' });

    await pilgrim.patch('/me/notification-preferences', { announcement: false });
    await createContentItem(admin, tour, 'announcements', { body: 'After' });

    expect(await deliverPushes(server, pilgrim)).toMatchObject([{ body: 'Before' }]);
  });
});
