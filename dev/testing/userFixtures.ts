import { randomInt, randomUUID } from 'node:crypto';

import type { AuthResponse, AuthTokens, User } from '@qafila/domain';

import { readBody, type HttpMethod, type TestApi, type TestResponse } from './TestApi';

/** Phone numbers are unique. The random start separates the processes that share a database. */
let nextSubscriberNumber = randomInt(2_000_000, 9_000_000);

type SendWithBody = (url: string, body?: object, headers?: Record<string, string>) => Promise<TestResponse>;

/** A signed-in user whose methods call the API with that user's token. The password is TEST_PASSWORD. */
export interface TestUser extends User, AuthTokens {
  api: TestApi;
  get: (url: string, headers?: Record<string, string>) => Promise<TestResponse>;
  post: SendWithBody;
  put: SendWithBody;
  patch: SendWithBody;
  delete: SendWithBody;
}

export type UserFields = Partial<Omit<User, 'id' | 'createdAt'>>;

export function createUserClient(api: TestApi, { user, ...tokens }: AuthResponse): TestUser {
  function bindMethod(method: HttpMethod): SendWithBody {
    return (url, body, headers) =>
      api.sendRequest({ method, url, body, headers: { authorization: `Bearer ${tokens.accessToken}`, ...headers } });
  }
  return {
    ...user,
    ...tokens,
    api,
    get: (url, headers) => bindMethod('GET')(url, undefined, headers),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}

async function createUser(api: TestApi, fields: UserFields): Promise<TestUser> {
  const body = {
    email: `${randomUUID()}@qafila.test`,
    phone: `+90532${nextSubscriberNumber++}`,
    agencyId: null,
    locale: 'en',
    ...fields,
  };
  return createUserClient(api, await readBody(api.sendRequest({ method: 'POST', url: '/fixtures/users', body })));
}

export function createPilgrim(api: TestApi, fields: UserFields = {}): Promise<TestUser> {
  return createUser(api, { fullName: 'Aisha Demir', role: 'pilgrim', ...fields });
}

/** Creates a new agency too, unless `fields` has an `agencyId`. */
export function createAdmin(api: TestApi, fields: UserFields = {}): Promise<TestUser> {
  return createUser(api, { fullName: 'Zeynep Arslan', role: 'admin', ...fields });
}

/** Creates a member of the admin's agency who is assigned to no tour. */
export function createStaff(admin: TestUser, fields: UserFields = {}): Promise<TestUser> {
  return createUser(admin.api, { fullName: 'Yusuf Kaya', role: 'staff', agencyId: admin.agencyId, ...fields });
}
