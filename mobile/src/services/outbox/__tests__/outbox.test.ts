import { createTestDatabase } from '../../../test-utils/createTestDatabase';
import { createObservable } from '../../../utils/createObservable';
import { ApiError } from '../../api/ApiError';
import { createOutbox } from '../createOutbox';
import { OUTBOX_PRIORITIES } from '../OutboxKind';

afterEach(() => jest.useRealTimers());

function createError(code) {
  return new ApiError({ code, message: code });
}

/** The phone starts offline. `sendIds` receives the ids of each batch, joined with commas. */
async function setUpOutbox() {
  const database = await createTestDatabase();
  jest.useFakeTimers();
  const status = createObservable('offline');
  const sendIds = jest.fn(async () => undefined);
  const createKind = (name, fields) => ({
    name,
    channel: 'default',
    priority: OUTBOX_PRIORITIES.message,
    batchSize: 1,
    keepsFailedRecords: true,
    sendBatch: (_context, batch) => sendIds(batch.map(({ id }) => id).join()),
    ...fields,
  });
  const kinds = {
    ping: createKind('ping', { priority: OUTBOX_PRIORITIES.ping, batchSize: 2, keepsFailedRecords: false }),
    image: createKind('image', { channel: 'upload' }),
    text: createKind('text'),
    alert: createKind('alert', { priority: OUTBOX_PRIORITIES.helpAlert }),
  };
  const outbox = createOutbox(
    { database, realtime: { status }, reportUnexpectedError: jest.fn() },
    Object.values(kinds),
  );
  const stopDelivery = outbox.maintainDelivery();

  return {
    outbox,
    kinds,
    sendIds,
    stopDelivery,
    /** An id starts with the name of its kind. */
    enqueueIds: (...ids) =>
      ids.forEach((id) => outbox.enqueueRecord(kinds[id.split('-')[0]], { id, tourId: 'tour', payload: {} })),
    /** Connects, runs every retry, and returns the batches attempted so far. */
    async runDelivery() {
      status.setValue('connected');
      await jest.runAllTimersAsync();
      return sendIds.mock.calls.flat();
    },
  };
}

it('sends alerts first, then messages in order, then pings in batches', async () => {
  const { enqueueIds, runDelivery } = await setUpOutbox();

  enqueueIds('ping-1', 'text-1', 'ping-2', 'text-2', 'ping-3', 'alert-1');

  expect(await runDelivery()).toEqual(['alert-1', 'text-1', 'text-2', 'ping-1,ping-2', 'ping-3']);
});

it('lets a new alert overtake the remaining backlog', async () => {
  const { enqueueIds, sendIds, runDelivery } = await setUpOutbox();
  sendIds.mockImplementationOnce(async () => enqueueIds('alert-1'));

  enqueueIds('text-1', 'text-2');

  expect(await runDelivery()).toEqual(['text-1', 'alert-1', 'text-2']);
});

it.each(['SERVER_UNREACHABLE', 'RATE_LIMITED', 'UNAUTHENTICATED', 'INTERNAL_ERROR'])(
  'retries in order after %s, while other kinds continue',
  async (code) => {
    const { enqueueIds, sendIds, runDelivery } = await setUpOutbox();
    sendIds.mockRejectedValueOnce(createError(code));

    enqueueIds('text-1', 'text-2', 'ping-1');

    expect(await runDelivery()).toEqual(['text-1', 'ping-1', 'text-1', 'text-2']);
  },
);

it('keeps a refused message as failed, without blocking the next', async () => {
  const { outbox, kinds, enqueueIds, sendIds, runDelivery } = await setUpOutbox();
  sendIds.mockRejectedValueOnce(createError('FORBIDDEN'));

  enqueueIds('text-1', 'text-2');

  expect(await runDelivery()).toEqual(['text-1', 'text-2']);
  expect(outbox.listRecords(kinds.text)).toMatchObject([{ id: 'text-1', errorCode: 'FORBIDDEN' }]);
});

it('deletes a refused record of a kind that keeps no failures', async () => {
  const { outbox, kinds, enqueueIds, sendIds, runDelivery } = await setUpOutbox();
  sendIds.mockRejectedValueOnce(createError('FORBIDDEN'));
  enqueueIds('ping-1');

  await runDelivery();

  expect(outbox.listRecords(kinds.ping)).toEqual([]);
});

it('sends text while an upload is stalled', async () => {
  const { enqueueIds, sendIds, runDelivery } = await setUpOutbox();
  sendIds.mockReturnValueOnce(new Promise(() => undefined));
  enqueueIds('image-1', 'image-2');
  await runDelivery();

  enqueueIds('text-1');

  expect(await runDelivery()).toEqual(['image-1', 'text-1']);
});

it('sends nothing more after delivery stops', async () => {
  const { enqueueIds, sendIds, stopDelivery, runDelivery } = await setUpOutbox();
  sendIds.mockImplementationOnce(async () => stopDelivery());

  enqueueIds('text-1', 'text-2');

  expect(await runDelivery()).toEqual(['text-1']);
});
