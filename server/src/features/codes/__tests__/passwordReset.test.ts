import { MINUTE_MS } from '@qafila/domain';
import { describe, expect, it } from 'vitest';

import {
  createAdmin,
  createApprovedPilgrim,
  createJoinRequest,
  createPilgrim,
  createPublishedTour,
  createStaff,
  requestLogin,
  setUpTestServer,
} from '../../../test-utils';
import { hashToken } from '../../auth/secrets';

const server = setUpTestServer();
const newPassword = 'a new password';

const requestCode = (admin, user) => admin.post('/agency/reset-codes', { userId: user.id });
const resetPassword = ({ email }, code) =>
  server.sendRequest({ method: 'POST', url: '/auth/reset-password', body: { identifier: email, code, newPassword } });

async function createPilgrimWithCode() {
  const admin = await createAdmin(server);
  const pilgrim = await createApprovedPilgrim(admin, await createPublishedTour(admin));
  return { admin, pilgrim, code: (await requestCode(admin, pilgrim)).json().code };
}

async function applyToOtherAgency(pilgrim) {
  await createJoinRequest(pilgrim, await createPublishedTour(await createAdmin(server)));
}

async function joinOtherAgency(pilgrim) {
  const otherAdmin = await createAdmin(server);
  await pilgrim.post('/me/invitation', (await otherAdmin.post('/agency/invitations', { role: 'staff' })).json());
}

const otherAgencyCases = [
  ['applied to', applyToOtherAgency],
  ['joined the staff of', joinOtherAgency],
];

describe('POST /agency/reset-codes', () => {
  it('stores only the hash of the code', async () => {
    const { pilgrim, code } = await createPilgrimWithCode();

    const { rows } = await server.context.pool.query('SELECT * FROM reset_codes WHERE user_id = $1', [pilgrim.id]);

    expect(rows[0].code_hash).toEqual(hashToken(code));
    expect(Object.values(rows[0]).join()).not.toContain(code);
  });

  it("issues a code for the agency's staff", async () => {
    const admin = await createAdmin(server);

    expect((await requestCode(admin, await createStaff(admin))).statusCode).toBe(201);
  });

  it('refuses another admin', async () => {
    const admin = await createAdmin(server);
    const otherAdmin = await createAdmin(server, { agencyId: admin.agencyId });

    expect((await requestCode(admin, otherAdmin)).json().code).toBe('RESET_NOT_ALLOWED');
  });

  it('refuses an applicant who is not approved', async () => {
    const admin = await createAdmin(server);
    const applicant = await createPilgrim(server);
    await createJoinRequest(applicant, await createPublishedTour(admin));

    expect((await requestCode(admin, applicant)).statusCode).toBe(404);
  });

  it.each(otherAgencyCases)('refuses a pilgrim who %s another agency', async (_title, addOtherAgency) => {
    const { admin, pilgrim } = await createPilgrimWithCode();
    await addOtherAgency(pilgrim);

    expect((await requestCode(admin, pilgrim)).json().code).toBe('RESET_NOT_ALLOWED');
  });
});

describe('POST /auth/reset-password', () => {
  it('sets the password', async () => {
    const { pilgrim, code } = await createPilgrimWithCode();

    await resetPassword(pilgrim, code);

    expect((await requestLogin(pilgrim, newPassword)).statusCode).toBe(200);
  });

  it('ends the earlier logins', async () => {
    const { pilgrim, code } = await createPilgrimWithCode();

    await resetPassword(pilgrim, code);

    expect((await pilgrim.get('/me')).statusCode).toBe(401);
  });

  it('accepts a code once', async () => {
    const { pilgrim, code } = await createPilgrimWithCode();

    const responses = await Promise.all([resetPassword(pilgrim, code), resetPassword(pilgrim, code)]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 400]);
  });

  it('refuses a code after 30 minutes', async () => {
    const { pilgrim, code } = await createPilgrimWithCode();
    server.advanceClock(30 * MINUTE_MS);

    expect((await resetPassword(pilgrim, code)).json().code).toBe('INVALID_CODE');
  });

  it('refuses a code that a newer one replaced', async () => {
    const { admin, pilgrim, code } = await createPilgrimWithCode();
    await requestCode(admin, pilgrim);

    expect((await resetPassword(pilgrim, code)).json().code).toBe('INVALID_CODE');
  });

  it("answers another account's code and an unknown account alike", async () => {
    const { admin, code } = await createPilgrimWithCode();

    const response = await resetPassword(admin, code);

    expect(response.statusCode).toBe(400);
    expect(response.json()).toEqual((await resetPassword({ email: 'unknown@example.com' }, code)).json());
  });

  it.each(otherAgencyCases)(
    'refuses the code of a pilgrim who then %s another agency',
    async (_title, addOtherAgency) => {
      const { pilgrim, code } = await createPilgrimWithCode();
      await addOtherAgency(pilgrim);

      expect((await resetPassword(pilgrim, code)).json().code).toBe('INVALID_CODE');
    },
  );

  it('refuses the code of a removed admin', async () => {
    const { admin, pilgrim, code } = await createPilgrimWithCode();
    const otherAdmin = await createAdmin(server, { agencyId: admin.agencyId });
    await otherAdmin.delete(`/agency/members/${admin.id}`);

    expect((await resetPassword(pilgrim, code)).json().code).toBe('INVALID_CODE');
  });

  it('returns 429 after 10 wrong codes, even for the right one', async () => {
    const { pilgrim, code } = await createPilgrimWithCode();
    await Promise.all(Array.from({ length: 10 }, () => resetPassword(pilgrim, '0000-0000-0000')));

    expect((await resetPassword(pilgrim, code)).statusCode).toBe(429);
  });
});
