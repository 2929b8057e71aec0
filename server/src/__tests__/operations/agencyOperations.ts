import { createStaff, readBody } from '../../test-utils';

import { allowOnly, OWN_ACCOUNT_ACCESS } from './callers';
import type { Operation } from './Operation';

/** These routes name no agency: each admin reaches their own. */
const OWN_AGENCY_ACCESS = allowOnly('admin', 'otherAgencyAdmin');

export const AGENCY_OPERATIONS: Operation[] = [
  { route: 'GET /agency', access: OWN_AGENCY_ACCESS },
  {
    route: 'PATCH /agency',
    access: OWN_AGENCY_ACCESS,
    createInput: () => ({ body: { name: 'Nur Umrah', contactPhone: '0212 555 01 01', region: 'TR' } }),
  },
  { route: 'GET /agency/members', access: OWN_AGENCY_ACCESS },
  {
    route: 'DELETE /agency/members/:id',
    access: allowOnly('admin'),
    createInput: async ({ admin }) => ({ params: { id: (await createStaff(admin)).id } }),
  },
  { route: 'POST /agency/invitations', access: OWN_AGENCY_ACCESS, createInput: () => ({ body: { role: 'staff' } }) },
  {
    route: 'POST /me/invitation',
    access: OWN_ACCOUNT_ACCESS,
    async createInput({ admin }) {
      const { code } = await readBody(admin.post('/agency/invitations', { role: 'staff' }));
      return { body: { code } };
    },
  },
  {
    route: 'POST /agency/reset-codes',
    access: allowOnly('admin'),
    createInput: ({ pilgrim }) => ({ body: { userId: pilgrim.id } }),
  },
];
