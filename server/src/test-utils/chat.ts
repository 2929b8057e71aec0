import {
  createAdmin,
  createApprovedPilgrim,
  createAssignedStaff,
  createPublishedTour,
  getGroupConversation,
  getMessageInput,
} from '@qafila/dev/testing';

import { connectSocket } from './connectSocket';
import type { TestServer } from './setUpTestServer';

/** A tour with a guide and a pilgrim, and its group conversation. */
export async function createChatTour(server: TestServer) {
  const admin = await createAdmin(server);
  const tour = await createPublishedTour(admin);
  const guide = await createAssignedStaff(admin, tour);
  const pilgrim = await createApprovedPilgrim(admin, tour);
  return { admin, tour, guide, pilgrim, group: await getGroupConversation(pilgrim, tour) };
}

/** Sends `message:send` on a new socket of `user`, and returns the acknowledgement. */
export async function sendMessage(server: TestServer, user, conversation, fields = {}) {
  const { socket } = await connectSocket(server, user);
  return socket.emitWithAck('message:send', getMessageInput(conversation, fields));
}
