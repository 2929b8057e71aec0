import { emitClientEvent } from '../emitClientEvent';

/** `beforeTimeout` runs while the event waits for its acknowledgement. */
function createUnresponsiveSocket(beforeTimeout = () => undefined) {
  const socket = {
    id: 'first',
    connected: true,
    disconnect: jest.fn(),
    timeout: () => socket,
    async emitWithAck() {
      beforeTimeout();
      throw new Error('operation has timed out');
    },
  };
  return socket;
}

it('closes a connection that does not acknowledge an event', async () => {
  const socket = createUnresponsiveSocket();

  await expect(emitClientEvent({ socket }, 'help:send', {})).rejects.toMatchObject({ code: 'SERVER_UNREACHABLE' });

  expect(socket.disconnect).toHaveBeenCalledTimes(1);
});

it('keeps a connection that was opened after the event was sent', async () => {
  const socket = createUnresponsiveSocket(() => (socket.id = 'second'));

  await expect(emitClientEvent({ socket }, 'help:send', {})).rejects.toMatchObject({ code: 'SERVER_UNREACHABLE' });

  expect(socket.disconnect).not.toHaveBeenCalled();
});
