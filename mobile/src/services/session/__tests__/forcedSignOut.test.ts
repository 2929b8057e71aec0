import { createTestServices } from '../../../test-utils/createTestServices';
import { countUnsentMessages, enqueueTextMessage } from '../../chat/unsentMessages';
import { createSession } from '../createSession';

let services;
let session;

beforeEach(async () => {
  services = await createTestServices();
  session = createSession(services, 'user', jest.fn());
});

it('keeps a queued message for the next sign-in', async () => {
  enqueueTextMessage(session, 'tour', { id: 'message', text: 'At gate 79' });

  await session.signOut('forced');

  expect(countUnsentMessages(createSession(services, 'user', jest.fn()))).toBe(1);
});

it('deletes an exported manifest', async () => {
  session.files.writeTemporaryFile('manifest.csv', 'U12345678');

  await session.signOut('forced');

  expect(services.fileSystem.listAllPaths()).toEqual([]);
});
