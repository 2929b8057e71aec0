import { randomUUID } from 'node:crypto';

import type { Conversation } from '@qafila/domain';
import { maintainChatSync } from '@qafila/mobile/src/services/chat/maintainChatSync';
import { countUnsentMessages, enqueueTextMessage } from '@qafila/mobile/src/services/chat/unsentMessages';
import { readMessages } from '@qafila/mobile/src/services/local/messageStore';
import { writeTokens } from '@qafila/mobile/src/services/local/tokenStore';
import { createSession, type Session, type SessionServices } from '@qafila/mobile/src/services/session/createSession';
import { createObservable, type Unsubscribe } from '@qafila/mobile/src/utils/createObservable';
import initSqlJs from 'sql.js';

import { createFakeFileServices } from '../fakes/createFakeFileServices';
import { createFakeSqlite } from '../fakes/createFakeSqlite';
import { createFakeKeyValueStorage } from '../fakes/fakeStorage';

import type { TestUser } from './userFixtures';

/** Runs the app's own session, outbox and chat synchronisation for one conversation, without any screen. */
export async function startHeadlessPhone(serverUrl: string, user: TestUser, conversation: Conversation) {
  const storage = new Map<string, string>();
  const services: SessionServices = {
    ...createFakeFileServices(storage),
    serverUrl,
    isOnline: createObservable(true),
    secureStorage: createFakeKeyValueStorage(storage, 'secure/'),
    sqlite: createFakeSqlite(await initSqlJs()),
    // An unhandled rejection fails the test run.
    crashReporter: { setUserId: () => undefined, reportError: (error) => void Promise.reject(error) },
  };
  const sendListeners = new Set<(text: string) => void>();

  function storeAccessToken(accessToken: string): Promise<void> {
    return writeTokens(services.secureStorage, user.id, { accessToken, refreshToken: user.refreshToken });
  }

  function startApp(): { session: Session; stop: Unsubscribe } {
    const session = createSession(services, user.id, (reason) => {
      throw new Error(`Unexpected sign-out with reason=${reason}`);
    });
    session.realtime.socket.onAnyOutgoing((_name, { text }) => sendListeners.forEach((listener) => listener(text)));
    const subscriptions = [
      session.outbox.maintainDelivery(),
      maintainChatSync(session, [conversation.tourId], createObservable(true)),
      session.realtime.maintainConnection(),
    ];
    return { session, stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()) };
  }

  await storeAccessToken(user.accessToken);
  let app = startApp();

  return {
    storeAccessToken,
    sendText(text: string) {
      const payload = { id: randomUUID(), conversationId: conversation.id, text, sentAt: new Date().toISOString() };
      enqueueTextMessage(app.session, conversation.tourId, payload);
    },
    /** `listener` runs just before each message is written to the socket. */
    onSend: (listener: (text: string) => void) => void sendListeners.add(listener),
    readTexts: () => readMessages(app.session.database, conversation.id, 0).map(({ text }) => text),
    countUnsentMessages: () => countUnsentMessages(app.session),
    dropConnection: () => void app.session.realtime.socket.io.engine.close(),
    stopApp: () => app.stop(),
    restartApp() {
      app.stop();
      app = startApp();
    },
  };
}
