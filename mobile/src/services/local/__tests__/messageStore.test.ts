import { createTestDatabase } from '../../../test-utils/createTestDatabase';
import { buildConversation, buildMessage } from '../../../test-utils/factories';
import { markConversationRead, readConversations, storeConversations } from '../conversationStore';
import { deleteExpiredRelayedMessages, readMessages, storeRelayedMessage, storeServerMessages } from '../messageStore';
import { updateHistoryCursor } from '../syncCursorStore';

async function setUpAccount() {
  const database = await createTestDatabase();
  storeConversations(database, [buildConversation()]);
  return { database, userId: 'user' };
}

const readTexts = ({ database }) => readMessages(database, 'group', 0).map(({ text }) => text);
const readUnreadCount = ({ database }) => readConversations(database, 'tour')[0].unreadCount;

it('orders messages by sequence and stores each once, however they arrive', async () => {
  const account = await setUpAccount();
  const [first, second] = [buildMessage(1), buildMessage(2)];

  storeServerMessages(account, [second, first, second]);

  expect(readTexts(account)).toEqual(['Message 1', 'Message 2']);
});

it('keeps a deletion when older copies of the message arrive later', async () => {
  const account = await setUpAccount();
  const message = buildMessage(1);
  storeServerMessages(account, [{ ...message, text: '', isDeleted: true, sequence: 2 }]);

  storeServerMessages(account, [message]);
  storeRelayedMessage(account, message);

  expect(readTexts(account)).toEqual(['']);
});

it('hides a changed message that is older than the downloaded history', async () => {
  const account = await setUpAccount();
  updateHistoryCursor(account.database, 'group', 200);

  storeServerMessages(account, [buildMessage(200), buildMessage(5, { sequence: 201 })]);

  expect(readTexts(account)).toEqual(['Message 200']);
});

describe('a relayed message', () => {
  it('stays where it arrived while it has no sequence', async () => {
    const account = await setUpAccount();
    storeServerMessages(account, [buildMessage(1)]);

    storeRelayedMessage(account, buildMessage(0, { text: 'Relayed' }));
    storeServerMessages(account, [buildMessage(2)]);

    expect(readTexts(account)).toEqual(['Message 1', 'Relayed', 'Message 2']);
  });

  it("is replaced by the server's copy", async () => {
    const account = await setUpAccount();
    const message = buildMessage(2);
    storeRelayedMessage(account, message);

    storeServerMessages(account, [buildMessage(1), message]);

    expect(readTexts(account)).toEqual(['Message 1', 'Message 2']);
  });

  it("stays read when the server's copy arrives", async () => {
    const account = await setUpAccount();
    const message = buildMessage(1);
    storeRelayedMessage(account, message);
    markConversationRead(account.database, 'group');

    storeServerMessages(account, [message]);

    expect(readUnreadCount(account)).toBe(0);
  });
});

describe('unread count', () => {
  it('excludes own and deleted messages', async () => {
    const account = await setUpAccount();

    storeServerMessages(account, [
      buildMessage(1),
      buildMessage(2, { senderId: 'user' }),
      buildMessage(3, { isDeleted: true }),
    ]);

    expect(readUnreadCount(account)).toBe(1);
  });

  it('excludes what the user has read on another phone', async () => {
    const account = await setUpAccount();
    storeServerMessages(account, [buildMessage(1), buildMessage(2), buildMessage(3)]);

    storeConversations(account.database, [buildConversation({ lastSequence: 3, readSequence: 2 })]);

    expect(readUnreadCount(account)).toBe(1);
  });
});

it('deletes only the relayed messages that the server has not stored within 24 hours', async () => {
  const account = await setUpAccount();
  storeServerMessages(account, [{ ...buildMessage(1), sentAt: '2027-01-07T09:00:00.000Z' }]);
  storeRelayedMessage(account, { ...buildMessage(2), sentAt: '2027-01-07T09:59:00.000Z' });
  storeRelayedMessage(account, { ...buildMessage(3), sentAt: '2027-01-07T10:01:00.000Z' });

  deleteExpiredRelayedMessages(account.database, new Date('2027-01-08T10:00:00Z'));

  expect(readTexts(account)).toEqual(['Message 1', 'Message 3']);
});
