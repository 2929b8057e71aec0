import { createMessage, createSamplePng, getMessageInput, uploadFile } from '@qafila/dev/testing';

import { connectSocket } from './connectSocket';
import type { TestServer } from './setUpTestServer';

/** Sends `message:send` on a new socket of `user`, and returns the acknowledgement. */
export async function sendMessage(server: TestServer, user, conversation, fields = {}) {
  const { socket } = await connectSocket(server, user);
  return socket.emitWithAck('message:send', getMessageInput(conversation, fields));
}

export async function createImageMessage(sender, conversation, text = '') {
  return createMessage(sender, conversation, { text, imageKey: await uploadFile(sender, createSamplePng()) });
}

export async function fetchMessagePage(user, conversation, query = '') {
  return (await user.get(`/conversations/${conversation.id}/messages?${query}`)).json();
}
