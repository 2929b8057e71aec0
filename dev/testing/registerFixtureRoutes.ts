import type { Server } from '@qafila/server/src/app';
import { queryRows } from '@qafila/server/src/db/query';
import { insertUser, type NewUser } from '@qafila/server/src/features/account/queries';
import { insertAgency } from '@qafila/server/src/features/agencies/queries';
import { hashPassword } from '@qafila/server/src/features/auth/secrets';
import { createSession } from '@qafila/server/src/features/auth/service';

import { TEST_PASSWORD } from '../testLogins';

import { registerChatFixtureRoutes } from './registerChatFixtureRoutes';

/** Lets the seed and the tests create a signed-in user of any role. An admin without `agencyId` gets a new agency. */
export async function registerFixtureRoutes({ app, context }: Server): Promise<void> {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  registerChatFixtureRoutes({ app, context });

  app.post<{ Body: Omit<NewUser, 'passwordHash'> }>('/fixtures/users', async ({ body }) => {
    const needsAgency = body.role === 'admin' && !body.agencyId;
    const agency = needsAgency
      ? await insertAgency(context.pool, { name: 'Nur Travel', contactPhone: '+902125550100' })
      : null;
    const user = await insertUser(context.pool, { ...body, passwordHash, agencyId: agency?.id ?? body.agencyId });
    return createSession(context, { user, passwordHash });
  });

  app.get<{ Params: { userId: string } }>('/fixtures/users/:userId/push-tokens', ({ params }) =>
    queryRows(context.pool, 'SELECT push_token FROM sessions WHERE user_id = $1 AND push_token IS NOT NULL', [
      params.userId,
    ]),
  );
}
