import { mergeUnsentMessages } from '../mergeUnsentMessages';

const buildMessage = (minute, via = 'internet') => ({ via, sentAt: `2027-01-08T10:0${minute}:00.000Z` });

it('puts a Bluetooth reply between the queued messages before and after it', () => {
  const [question, reply, thanks] = [buildMessage(1), buildMessage(2, 'bluetooth'), buildMessage(3)];

  expect(mergeUnsentMessages([reply], [question, thanks])).toEqual([question, reply, thanks]);
});

it('keeps a queued message below a later message from the internet', () => {
  const [queuedMessage, storedMessage] = [buildMessage(1), buildMessage(2)];

  expect(mergeUnsentMessages([storedMessage], [queuedMessage])).toEqual([storedMessage, queuedMessage]);
});
