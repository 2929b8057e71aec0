import { randomBytes, randomUUID } from 'node:crypto';

import { createPilgrim, createStaff, readBody, TEST_PASSWORD } from '../../test-utils';

import { allowOnly, OWN_ACCOUNT_ACCESS, PUBLIC_ACCESS, SIGNED_IN } from './callers';
import type { Operation } from './Operation';

async function createRefreshTokenInput({ server }) {
  return { body: { refreshToken: (await createPilgrim(server)).refreshToken } };
}

export const ACCOUNT_OPERATIONS: Operation[] = [
  { route: 'GET /health', access: PUBLIC_ACCESS },
  {
    route: 'POST /auth/signup',
    access: PUBLIC_ACCESS,
    createInput: () => ({
      body: {
        fullName: 'Aisha',
        identifier: `${randomUUID()}@qafila.test`,
        password: TEST_PASSWORD,
        region: 'TR',
        locale: 'tr',
      },
    }),
  },
  {
    route: 'POST /auth/login',
    access: PUBLIC_ACCESS,
    createInput: ({ pilgrim }) => ({ body: { identifier: pilgrim.phone, password: TEST_PASSWORD, region: 'TR' } }),
  },
  {
    route: 'POST /auth/reset-password',
    access: PUBLIC_ACCESS,
    async createInput({ admin }) {
      const staff = await createStaff(admin);
      const { code } = await readBody(admin.post('/agency/reset-codes', { userId: staff.id }));
      return { body: { identifier: staff.email, code, newPassword: TEST_PASSWORD, region: 'TR' } };
    },
  },
  { route: 'POST /auth/refresh', access: PUBLIC_ACCESS, createInput: createRefreshTokenInput },
  { route: 'POST /auth/revoke', access: PUBLIC_ACCESS, createInput: createRefreshTokenInput },
  { route: 'POST /auth/logout', access: OWN_ACCOUNT_ACCESS },
  { route: 'GET /me', access: allowOnly(...SIGNED_IN) },
  {
    route: 'PATCH /me',
    access: OWN_ACCOUNT_ACCESS,
    createInput: (_scenario, caller) => ({
      body: {
        fullName: 'Aisha',
        email: caller?.email,
        phone: caller?.phone,
        region: 'TR',
        locale: 'ar',
        currentPassword: null,
      },
    }),
  },
  { route: 'DELETE /me', access: OWN_ACCOUNT_ACCESS, createInput: () => ({ body: { password: TEST_PASSWORD } }) },
  {
    route: 'PUT /me/password',
    access: OWN_ACCOUNT_ACCESS,
    createInput: () => ({ body: { currentPassword: TEST_PASSWORD, newPassword: 'a new password' } }),
  },
  { route: 'GET /me/notification-preferences', access: allowOnly(...SIGNED_IN) },
  {
    route: 'PATCH /me/notification-preferences',
    access: OWN_ACCOUNT_ACCESS,
    createInput: () => ({ body: { groupMessage: true } }),
  },
  {
    route: 'PUT /me/device',
    access: OWN_ACCOUNT_ACCESS,
    createInput: () => ({
      body: { platform: 'ios', pushToken: randomUUID(), signingPublicKey: randomBytes(32).toString('hex') },
    }),
  },
];
