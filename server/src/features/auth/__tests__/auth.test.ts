import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@qafila/domain';
import { describe, expect, it } from 'vitest';

import { createPilgrim, setUpTestServer, TEST_PASSWORD } from '../../../test-utils';

const server = setUpTestServer();

const postPublic = (url, body) => server.sendRequest({ method: 'POST', url, body });
const signUp = (fields) =>
  postPublic('/auth/signup', {
    identifier: `${randomUUID()}@example.com`,
    password: TEST_PASSWORD,
    fullName: 'Aisha',
    ...fields,
  });

describe('POST /auth/signup', () => {
  it('stores a typed e-mail address in normalised form', async () => {
    expect((await signUp({ identifier: ' Aİsha@Example.COM ' })).json().user.email).toBe('aisha@example.com');
  });

  it('creates a pilgrim whatever role the body names', async () => {
    expect((await signUp({ role: 'admin' })).json().user.role).toBe('pilgrim');
  });

  it('stores the password as an Argon2id hash', async () => {
    const { user } = (await signUp()).json();

    const { rows } = await server.context.pool.query('SELECT password_hash FROM users WHERE id = $1', [user.id]);

    expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
  });

  it('returns 409 for another spelling of a registered phone number', async () => {
    await signUp({ identifier: '+905321110000' });

    const response = await signUp({ identifier: '0532 111 00 00', region: 'TR' });

    expect(response.statusCode).toBe(409);
    expect(response.json().code).toBe('IDENTIFIER_TAKEN');
  });

  it.each(['Sukarno', 'عائشة', 'Şule 🕋', '<b>', "'; --", '=1+1'])('stores the name %s as typed', async (fullName) => {
    expect((await signUp({ fullName })).json().user.fullName).toBe(fullName);
  });

  it.each([
    ['password', 7, { code: 'tooShort', limit: 8 }],
    ['password', 129, { code: 'tooLong', limit: 128 }],
    ['fullName', 121, { code: 'tooLong', limit: 120 }],
  ])('names the limit for a %s of %i characters', async (fieldName, length, expectedIssue) => {
    const response = await signUp({ [fieldName]: 'x'.repeat(length) });

    expect(response.statusCode).toBe(400);
    expect(response.json().fields).toEqual({ [fieldName]: expectedIssue });
  });

  it('returns 413 for a body over 256 KB', async () => {
    expect((await signUp({ fullName: 'x'.repeat(256 * 1024) })).statusCode).toBe(413);
  });
});

describe('POST /auth/login', () => {
  it.each(['0532 123 45 67', '0090 532 1234567', '+90 (0) 532-123-4567', '+٩٠٥٣٢١٢٣٤٥٦٧'])(
    'accepts the phone number %s',
    async (identifier) => {
      await signUp({ identifier: '+905321234567' });

      const response = await postPublic('/auth/login', { identifier, password: TEST_PASSWORD, region: 'TR' });

      expect(response.json().user.phone).toBe('+905321234567');
    },
  );

  it('answers a wrong password and an unknown account alike', async () => {
    const { email } = await createPilgrim(server);

    const wrongPassword = await postPublic('/auth/login', { identifier: email, password: 'incorrect' });
    const unknownAccount = await postPublic('/auth/login', {
      identifier: 'unknown@example.com',
      password: 'incorrect',
    });

    expect(wrongPassword.statusCode).toBe(401);
    expect(wrongPassword.json()).toEqual(unknownAccount.json());
  });

  it('returns 429 after 10 failures, even for the right password', async () => {
    const { email: identifier } = await createPilgrim(server);
    await Promise.all(
      Array.from({ length: 10 }, () => postPublic('/auth/login', { identifier, password: 'incorrect' })),
    );

    expect((await postPublic('/auth/login', { identifier, password: TEST_PASSWORD })).statusCode).toBe(429);
  });

  it('does not count successful sign-ins against the limit', async () => {
    const credentials = { identifier: (await createPilgrim(server)).email, password: TEST_PASSWORD };
    for (let count = 0; count < 10; count += 1) await postPublic('/auth/login', credentials);

    expect((await postPublic('/auth/login', credentials)).statusCode).toBe(200);
  });
});

describe('POST /auth/refresh', () => {
  it('can be repeated with the same token', async () => {
    const { refreshToken } = await createPilgrim(server);
    await postPublic('/auth/refresh', { refreshToken });

    expect((await postPublic('/auth/refresh', { refreshToken })).statusCode).toBe(200);
  });

  it('returns 401 after 180 idle days', async () => {
    const { refreshToken } = await createPilgrim(server);
    server.advanceClock(180 * DAY_MS);

    expect((await postPublic('/auth/refresh', { refreshToken })).statusCode).toBe(401);
  });
});

describe('POST /auth/logout', () => {
  it('revokes the access token at once', async () => {
    const pilgrim = await createPilgrim(server);

    await pilgrim.post('/auth/logout');

    expect((await pilgrim.get('/me')).statusCode).toBe(401);
  });
});

describe('POST /auth/revoke', () => {
  it('ends the login of the refresh token', async () => {
    const pilgrim = await createPilgrim(server);

    await postPublic('/auth/revoke', { refreshToken: pilgrim.refreshToken });

    expect((await pilgrim.get('/me')).statusCode).toBe(401);
  });

  it('succeeds for a login that has already ended', async () => {
    expect((await postPublic('/auth/revoke', { refreshToken: 'unknown' })).statusCode).toBe(204);
  });
});
