import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSession } from '../../../context/SessionContext';
import { readDraftText, storeConversations } from '../../../services/local/conversationStore';
import { storeServerMessages } from '../../../services/local/messageStore';
import { buildConversation, buildMessage } from '../../../test-utils/factories';
import { renderWithProviders } from '../../../test-utils/renderWithProviders';
import { MessageBubble } from '../components/thread/MessageBubble';
import { ThreadBody } from '../components/thread/ThreadBody';
import { useConversationQuery } from '../hooks/chatQueries';

// Each render of a row renders its bubble, so the spy counts row renders.
jest.mock('../components/thread/MessageBubble', () => ({
  MessageBubble: jest.fn(jest.requireActual('../components/thread/MessageBubble').MessageBubble),
}));

/** The sizes that the FlashList mock reports. */
const ROW_HEIGHT = 100;
const LIST_HEIGHT = 844;

function StoredThread({ onRender }) {
  onRender(useSession());
  const query = useConversationQuery('tour', 'group');
  return query.data && <ThreadBody conversation={query.data} membership={{ role: 'pilgrim' }} query={query} />;
}

async function renderThread(messages) {
  const onRender = jest.fn();
  const { device } = await renderWithProviders(<StoredThread onRender={onRender} />);
  const [session] = onRender.mock.lastCall;
  act(() => {
    storeServerMessages(session, messages);
    storeConversations(session.database, [buildConversation()]);
  });
  await screen.findByText(messages.at(-1).text);
  return { device, session, receiveMessage: (message) => act(() => storeServerMessages(session, [message])) };
}

function buildMessages(count) {
  return Array.from({ length: count }, (_, index) => buildMessage(index + 1));
}

function scrollList(y, rowCount) {
  fireEvent.scroll(screen.getByLabelText('Messages'), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 390, height: rowCount * ROW_HEIGHT },
      layoutMeasurement: { width: 390, height: LIST_HEIGHT },
    },
  });
}

function getRenderedTexts() {
  return MessageBubble.mock.calls.map(([{ message }]) => message.text);
}

describe('a thread of 5,000 messages', () => {
  it('renders only the row of a new message', async () => {
    const { receiveMessage } = await renderThread(buildMessages(5000));
    MessageBubble.mockClear();

    receiveMessage(buildMessage(5001));

    expect(getRenderedTexts()).toEqual(['Message 5001']);
  });

  it('renders no row on a keystroke', async () => {
    await renderThread(buildMessages(5000));
    MessageBubble.mockClear();

    fireEvent.changeText(screen.getByLabelText('Message'), 'S');

    expect(screen.getByDisplayValue('S')).toBeOnTheScreen();
    expect(getRenderedTexts()).toEqual([]);
  });
});

it('shows older pages when the list is scrolled to its start', async () => {
  await renderThread(buildMessages(130));

  await waitFor(() => {
    scrollList(0, 130);
    expect(screen.getByText('Message 1')).toBeOnTheScreen();
  });
});

it('offers a jump to a message that arrives while the list is scrolled back', async () => {
  const { receiveMessage } = await renderThread(buildMessages(50));
  await waitFor(() => {
    scrollList(1000, 50);
    screen.getByRole('button', { name: 'Go to the newest message' });
  });

  receiveMessage(buildMessage(51));

  expect(await screen.findByRole('button', { name: '1 new message' })).toBeOnTheScreen();
});

it.each([
  ['14:30 نلتقي عند Gate 79', 'rtl'],
  ['🕋 Gate 79 باب', 'ltr'],
])('sets "%s" in the direction of its first letter', async (text, expectedDirection) => {
  await renderThread([buildMessage(1, { text })]);

  expect(screen.getByText(text)).toHaveStyle({ writingDirection: expectedDirection });
});

it('marks a message that came by Bluetooth', async () => {
  await renderThread([buildMessage(1, { via: 'bluetooth' })]);

  expect(screen.getByText(/By Bluetooth/)).toBeOnTheScreen();
});

it('copies a message after a long press', async () => {
  const { device } = await renderThread(buildMessages(1));

  fireEvent(screen.getByText('Message 1'), 'longPress');
  fireEvent.press(await screen.findByText('Copy text'));

  await screen.findByText('Copied');
  expect(device.clipboardText.getValue()).toBe('Message 1');
});

it('says why a message of 4,002 characters cannot be sent', async () => {
  await renderThread(buildMessages(1));

  fireEvent.changeText(screen.getByLabelText('Message'), '🕋'.repeat(4002));

  expect(screen.getByText('This message is 2 characters too long.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('saves the draft as the app leaves the foreground', async () => {
  const { device, session } = await renderThread(buildMessages(1));
  fireEvent.changeText(screen.getByLabelText('Message'), 'From which door');

  act(() => device.isInForeground.setValue(false));

  expect(readDraftText(session.database, 'group')).toBe('From which door');
});
