import type { TestUser } from '@qafila/dev/testing';
import { TEST_PASSWORD } from '@qafila/dev/testLogins';

/** Signs in as `user` once more, as a second phone would. */
export function requestLogin(user: TestUser, password = TEST_PASSWORD) {
  return user.api.sendRequest({ method: 'POST', url: '/auth/login', body: { identifier: user.email, password } });
}
