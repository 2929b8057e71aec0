import { beforeAll, expect, it } from 'vitest';

import { connectSocket, setUpTestServer } from '../test-utils';

import { ALL_CALLERS, NON_MEMBERS, SIGNED_IN, STAFF } from './operations/callers';
import { createScenario, PERSONAL_DATA } from './operations/createScenario';
import { OPERATIONS } from './operations/operationTable';
import { callOperation } from './operations/prepareCall';

const AUDIENCES: Record<keyof typeof PERSONAL_DATA, string[]> = {
  phone: ['pilgrim', ...STAFF],
  requestNote: ['pilgrim', ...STAFF],
  roomNumber: ['pilgrim', ...STAFF],
  latitude: ['pilgrim', ...STAFF],
  longitude: ['pilgrim', ...STAFF],
  directMessage: ['pilgrim', 'guide'],
  passportNumber: ['pilgrim', 'admin', 'reviewer'],
  birthDate: ['pilgrim', 'admin', 'reviewer'],
  visaTitle: ['pilgrim', 'admin', 'reviewer'],
};

const server = setUpTestServer();

let scenario;
beforeAll(async () => void (scenario = await createScenario(server)));

/** Returns the callers whose output contains the value of `fieldName`. */
function listRecipients(outputs: Map<string, unknown[]>, fieldName: string) {
  return [...outputs.keys()].filter((name) => JSON.stringify(outputs.get(name)).includes(PERSONAL_DATA[fieldName]));
}

/** Runs every operation as an allowed caller, and returns the events that each user's socket received. */
async function recordEvents(callerNames: readonly string[]) {
  const events = new Map<string, unknown[]>(callerNames.map((name) => [name, []]));
  const clients = await Promise.all(callerNames.map((name) => connectSocket(server, scenario[name])));
  clients.forEach(({ socket }, index) =>
    socket.onAny((eventName, payload) => payload && events.get(callerNames[index]).push([eventName, payload])),
  );

  for (const operation of OPERATIONS) await callOperation(scenario, operation);
  await Promise.all(clients.map(({ getReceivedEvents }) => getReceivedEvents('barrier')));
  return events;
}

it("sends no event to a user outside the tour, whatever the tour's members do", async () => {
  const events = await recordEvents([...NON_MEMBERS, 'otherPilgrim']);

  expect([...events.keys()].filter((name) => events.get(name).length > 0)).toEqual(['otherPilgrim']);
});

it("sends a pilgrim's personal data to no socket outside its audience", async () => {
  const events = await recordEvents(SIGNED_IN);

  for (const [fieldName, audience] of Object.entries(AUDIENCES)) {
    expect.soft(audience, fieldName).toEqual(expect.arrayContaining(listRecipients(events, fieldName)));
  }
});

it("returns a pilgrim's personal data to exactly its audience, across all read routes", async () => {
  for (const operation of OPERATIONS) await callOperation(scenario, operation);
  const responses = new Map<string, unknown[]>(ALL_CALLERS.map((name) => [name, []]));

  for (const operation of OPERATIONS.filter(({ route }) => route.startsWith('GET'))) {
    for (const name of ALL_CALLERS) responses.get(name).push(await callOperation(scenario, operation, name));
  }

  for (const [fieldName, audience] of Object.entries(AUDIENCES)) {
    expect.soft(listRecipients(responses, fieldName), fieldName).toEqual(audience);
  }
});
