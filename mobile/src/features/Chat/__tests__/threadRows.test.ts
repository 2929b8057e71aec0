import { buildMessage } from '../../../test-utils/factories';
import { buildThreadRows, convertStoredMessage } from '../threadRows';

function buildThreadMessage(fields) {
  return convertStoredMessage(buildMessage(1, fields), 'user');
}

it('starts each day once, although a message from an earlier day arrives late', () => {
  const times = ['2027-01-06T22:00', '2027-01-07T08:00', '2027-01-06T23:00', '2027-01-07T09:00'];

  const rows = buildThreadRows(
    times.map((sentAt) => buildThreadMessage({ sentAt })),
    [],
  );

  expect(rows.map(({ startsDay }) => startsDay)).toEqual([true, true, false, false]);
  expect(rows.map(({ isFromEarlierDay }) => isFromEarlierDay)).toEqual([false, false, true, false]);
});

it('shows a message that is both stored and queued once, as sent', () => {
  const message = buildThreadMessage({ senderId: 'user' });

  expect(buildThreadRows([message], [{ ...message, status: 'queued' }])).toMatchObject([{ status: 'sent' }]);
});
