import { createTestServices } from '../../../test-utils/createTestServices';
import { createSession } from '../createSession';

it('completes when the secure storage cannot delete the tokens', async () => {
  const services = await createTestServices();
  jest.spyOn(services.secureStorage, 'removeItem').mockRejectedValue(new Error('Keystore is unavailable'));
  jest.spyOn(services.crashReporter, 'reportError').mockImplementation();
  const onSignedOut = jest.fn();

  await createSession(services, 'user', onSignedOut).signOut('chosen');

  expect(onSignedOut).toHaveBeenCalledWith('chosen');
});
