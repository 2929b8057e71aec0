import { getMessageInput } from '@qafila/dev/testing';

import { connectSocket } from './connectSocket';
import type { TestServer } from './setUpTestServer';

/** Sends `message:send` on a new socket of `user`, and returns the acknowledgement. */
export async function sendMessage(server: TestServer, user, conversation, fields = {}) {
  const { socket } = await connectSocket(server, user);
  return socket.emitWithAck('message:send', getMessageInput(conversation, fields));
}
