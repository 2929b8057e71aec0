import { expect, it } from 'vitest';

import { connectSocket, createChatTour, createPilgrim, getMessageInput, setUpTestServer } from '../../test-utils';

const server = setUpTestServer();

it.each([
  ['no payload', []],
  ['null', [null]],
  ['a string', ['text']],
  ['an array', [[1, 2]]],
  ['binary data', [Buffer.from([0, 255])]],
  ['objects as field values', [{ id: { toString: 1 }, text: {}, constructor: 1 }]],
  ['extra arguments', [{}, {}, 3]],
])('refuses %s on every registered event', async (_title, eventArguments) => {
  const { socket } = await connectSocket(server, await createPilgrim(server));
  const eventNames = server.context.realtime.listEventNames();

  const acknowledgements = await Promise.all(eventNames.map((name) => socket.emitWithAck(name, ...eventArguments)));

  expect(new Set(acknowledgements.map(({ error }) => error.code))).toEqual(new Set(['VALIDATION_FAILED']));
});

it.each(['unknown', 'error', 'constructor'])('answers the unregistered event name %s', async (eventName) => {
  const { socket } = await connectSocket(server, await createPilgrim(server));

  expect((await socket.emitWithAck(eventName, {})).error.code).toBe('NOT_FOUND');
});

it('handles invalid and valid events that have no callback', async () => {
  const { pilgrim, group } = await createChatTour(server);
  const { socket } = await connectSocket(server, pilgrim);
  const broadcast = new Promise((resolve) => socket.once('message:new', resolve));

  socket.emit('message:send');
  socket.emit('message:send', {}, 'not a callback');
  socket.emit('message:send', getMessageInput(group, { text: 'No callback' }));

  expect(await broadcast).toMatchObject({ text: 'No callback' });
});
