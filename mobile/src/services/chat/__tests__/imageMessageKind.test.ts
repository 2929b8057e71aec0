import { createTestServices } from '../../../test-utils/createTestServices';
import { createSession } from '../../session/createSession';
import { IMAGE_MESSAGE_KIND } from '../imageMessageKind';
import { enqueueImageMessage } from '../unsentMessages';

it('uploads an image once when its message is sent again after a lost acknowledgement', async () => {
  const services = await createTestServices();
  const session = createSession(services, 'user', jest.fn());
  const uploadFile = jest.spyOn(session.files, 'uploadFile').mockResolvedValue('key.jpg');
  const emitWithAck = jest.spyOn(session.realtime.socket, 'emitWithAck').mockRejectedValue(new Error('Timeout'));
  jest.spyOn(session.realtime.socket, 'disconnect').mockImplementation();
  session.realtime.socket.connected = true;
  const imageUri = services.fileSystem.createCacheFile('photo.jpg', Buffer.from('photo'));
  await enqueueImageMessage(session, 'tour', { id: 'message' }, imageUri);

  await session.outbox.flushKinds([IMAGE_MESSAGE_KIND]);
  await session.outbox.flushKinds([IMAGE_MESSAGE_KIND]);

  expect(emitWithAck).toHaveBeenCalledTimes(2);
  expect(uploadFile).toHaveBeenCalledTimes(1);
});
