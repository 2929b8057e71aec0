import fc from 'fast-check';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { beforeAll, expect, it, vi } from 'vitest';

import { connectSocket, getMessageInput, setUpTestServer } from '../test-utils';

import { createScenario } from './operations/createScenario';
import { getTestCases, OPERATIONS } from './operations/operationTable';
import { prepareCall } from './operations/prepareCall';
import { applyMutation, KNOWN_MALFORMED_VALUES, listInputPaths, mutationArbitrary } from './support/malformedValues';

const SEED = 1448;
const RANDOM_RUNS_PER_PATH = 6;
const DEEP_ARRAY = '['.repeat(100_000) + ']'.repeat(100_000);

const server = setUpTestServer();

let scenario;
beforeAll(async () => {
  scenario = await createScenario(server);
  // A 429 would keep the input from reaching the code under test.
  const consumeSpy = vi.spyOn(RateLimiterMemory.prototype, 'consume').mockResolvedValue(undefined);
  return () => consumeSpy.mockRestore();
});

it.each(getTestCases(OPERATIONS.filter(({ createInput }) => createInput)))(
  '%s never answers malformed input with a server error',
  async (_title, operation) => {
    const prepareAllowedCall = () => prepareCall(scenario, operation, operation.access.allowed[0]);
    let call = await prepareAllowedCall();
    const paths = listInputPaths(call.validInput);
    const examples = paths.flatMap((path) => KNOWN_MALFORMED_VALUES.map((value) => [path, { value }]));

    const property = fc.asyncProperty(fc.constantFrom(...paths), mutationArbitrary, async (path, mutation) => {
      const { code, isServerError } = await call.sendCall(applyMutation(call.validInput, path, mutation));
      expect(isServerError).toBe(false);
      // An accepted call may have consumed its record.
      if (code === 'OK') call = await prepareAllowedCall();
    });

    await fc.assert(property, { seed: SEED, examples, numRuns: examples.length + paths.length * RANDOM_RUNS_PER_PATH });
  },
);

it.each([
  ['an empty body', ''],
  ['truncated JSON', '{"day":'],
  ['a number beyond the double range', '{"day":1e999,"time":"10:00","title":"Uhud"}'],
  ['a __proto__ key', '{"__proto__":{"day":1}}'],
  ['100,000 nested arrays', `{"title":${DEEP_ARRAY}}`],
  ['invalid UTF-8', [0x22, 0xff, 0xfe, 0x22]],
])('answers %s with 400', async (_title, body) => {
  const headers = { 'content-type': 'application/json' };

  const response = await scenario.guide.post(`/tours/${scenario.tour.id}/programme`, Buffer.from(body), headers);

  expect(response.statusCode).toBe(400);
});

it.each([
  ['truncated JSON', '2["message:send",'],
  ['no event name', '2[]'],
  ['an object as the event name', '2[{"toString":1}]'],
  ['an unknown packet type', '9'],
  ['100,000 nested arrays', `21["ping:send",${DEEP_ARRAY}]`],
  ['unannounced binary data', Buffer.from([0, 255])],
])('keeps serving other sockets after a frame with %s', async (_title, frame) => {
  const sender = await connectSocket(server, scenario.pilgrim);
  const other = await connectSocket(server, scenario.guide);
  const { engine } = sender.socket.io;

  await new Promise((resolve) => engine.once('close', resolve).once('message', resolve).write(frame));

  const acknowledgement = await other.socket.emitWithAck('message:send', getMessageInput(scenario.groupConversation));
  expect(acknowledgement.ok).toBe(true);
});
