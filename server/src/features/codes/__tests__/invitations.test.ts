import { DAY_MS, formatCode } from '@qafila/domain';
import { expect, it } from 'vitest';

import { createAdmin, createPilgrim, createStaff, setUpTestServer, TEST_PASSWORD } from '../../../test-utils';
import { hashToken } from '../../auth/secrets';
import { purgeExpiredCodes } from '../service';

const server = setUpTestServer();

const issueCode = async (admin, role = 'staff') => (await admin.post('/agency/invitations', { role })).json().code;
const redeemCode = (user, code) => user.post('/me/invitation', { code });
const listStoredRows = async (admin) =>
  (await server.context.pool.query('SELECT * FROM invitations WHERE issuer_id = $1', [admin.id])).rows;

it.each(['staff', 'admin'])("gives the role %s in the issuer's agency", async (role) => {
  const admin = await createAdmin(server);

  const response = await redeemCode(await createPilgrim(server), await issueCode(admin, role));

  expect(response.json()).toMatchObject({ role, agencyId: admin.agencyId });
});

it('accepts a code typed in lower case with dashes', async () => {
  const code = await issueCode(await createAdmin(server));

  expect((await redeemCode(await createPilgrim(server), ` ${formatCode(code).toLowerCase()} `)).statusCode).toBe(200);
});

it('stores only the hash of a 12-character code', async () => {
  const admin = await createAdmin(server);

  const code = await issueCode(admin);

  const [row] = await listStoredRows(admin);
  expect(code).toMatch(/^[0-9A-Z]{12}$/);
  expect(row.code_hash).toEqual(hashToken(code));
  expect(Object.values(row).join()).not.toContain(code);
});

it('accepts one of two users who redeem a code together', async () => {
  const code = await issueCode(await createAdmin(server));
  const pilgrims = [await createPilgrim(server), await createPilgrim(server)];

  const responses = await Promise.all(pilgrims.map((pilgrim) => redeemCode(pilgrim, code)));

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 400]);
});

it('expires after 48 hours', async () => {
  const code = await issueCode(await createAdmin(server));
  server.advanceClock(2 * DAY_MS);

  expect((await redeemCode(await createPilgrim(server), code)).json().code).toBe('INVALID_CODE');
});

it('purges the expired codes only', async () => {
  const admin = await createAdmin(server);
  await issueCode(admin);
  server.advanceClock(2 * DAY_MS);
  const currentCode = await issueCode(admin);

  await purgeExpiredCodes(server.context);

  expect(await listStoredRows(admin)).toMatchObject([{ code_hash: hashToken(currentCode) }]);
});

it('is revoked when its issuer is removed', async () => {
  const admin = await createAdmin(server);
  const issuer = await createAdmin(server, { agencyId: admin.agencyId });
  const code = await issueCode(issuer, 'admin');

  await admin.delete(`/agency/members/${issuer.id}`);

  expect((await redeemCode(issuer, code)).json().code).toBe('INVALID_CODE');
});

it('returns 429 after 10 wrong codes, even for the right one', async () => {
  const code = await issueCode(await createAdmin(server));
  const pilgrim = await createPilgrim(server);
  await Promise.all(Array.from({ length: 10 }, () => redeemCode(pilgrim, '0000-0000-0000')));

  expect((await redeemCode(pilgrim, code)).statusCode).toBe(429);
});

it('refuses a member of another agency', async () => {
  const staff = await createStaff(await createAdmin(server));

  expect((await redeemCode(staff, await issueCode(await createAdmin(server)))).json().code).toBe('ALREADY_IN_AGENCY');
});

it('keeps the code until its recipient has added a phone number', async () => {
  const code = await issueCode(await createAdmin(server));
  const pilgrim = await createPilgrim(server, { phone: null });
  expect((await redeemCode(pilgrim, code)).json().code).toBe('STAFF_PHONE_REQUIRED');

  await pilgrim.patch('/me', { phone: '+905331234567', currentPassword: TEST_PASSWORD });

  expect((await redeemCode(pilgrim, code)).json().role).toBe('staff');
});
