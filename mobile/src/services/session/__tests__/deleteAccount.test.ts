import { createTestServices } from '../../../test-utils/createTestServices';
import { ApiError } from '../../api/ApiError';
import { createSession } from '../createSession';

/** Returns a session whose login is rejected while its DELETE request is pending. */
async function createSessionRejectedDuringDeletion(getResponse) {
  const services = await createTestServices();
  let session;
  const signOutReason = new Promise((resolve) => (session = createSession(services, 'user', resolve)));
  jest.spyOn(session.http, 'delete').mockImplementation(async () => {
    await expect(session.tokenProvider.getAccessToken()).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
    return getResponse();
  });
  return { session, signOutReason };
}

it('signs out as chosen when the login ends before the response to the deletion arrives', async () => {
  const { session, signOutReason } = await createSessionRejectedDuringDeletion(() => ({ status: 204 }));

  await session.deleteAccount({ password: 'password' });

  expect(await signOutReason).toBe('chosen');
});

it('signs out as forced when the deletion fails on an ended login', async () => {
  const error = new ApiError({ code: 'UNAUTHENTICATED', message: 'refreshToken is unknown or expired' });
  const { session, signOutReason } = await createSessionRejectedDuringDeletion(() => Promise.reject(error));

  await expect(session.deleteAccount({ password: 'password' })).rejects.toBe(error);

  expect(await signOutReason).toBe('forced');
});
