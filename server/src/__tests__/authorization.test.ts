import { registerFixtureRoutes } from '@qafila/dev/testing/registerFixtureRoutes';
import { beforeAll, describe, expect, it } from 'vitest';

import { setUpTestServer } from '../test-utils';

import { createScenario } from './operations/createScenario';
import { getTestCases, OPERATIONS } from './operations/operationTable';
import { callOperation, prepareCall } from './operations/prepareCall';

const registeredRoutes: string[] = [];
const server = setUpTestServer({
  async extendApp({ app, context }) {
    await registerFixtureRoutes({ app, context });
    // The hook sees only the routes that are registered after it, which are the production routes.
    app.addHook('onRoute', ({ method, url }) => {
      if (method !== 'HEAD') registeredRoutes.push(`${method} ${url}`);
    });
  },
});

let scenario;
beforeAll(async () => void (scenario = await createScenario(server)));

async function readTableChecksums() {
  const { rows } = await server.context.pool.query(
    `SELECT tablename, md5(query_to_xml(format('SELECT r::text FROM %I r ORDER BY 1', tablename), true, true, '')::text)
     FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename`,
  );
  return rows;
}

it('has a row for every registered route and socket event, and for nothing else', () => {
  const registeredEvents = server.context.realtime.listEventNames().map((eventName) => `EMIT ${eventName}`);
  const listedRoutes = new Set(OPERATIONS.map(({ route }) => route));

  expect([...listedRoutes].sort()).toEqual([...registeredRoutes, ...registeredEvents].sort());
});

describe.each(getTestCases(OPERATIONS))('%s', (_title, operation) => {
  const { allowed, refused } = operation.access;

  it('succeeds for each allowed caller', async () => {
    for (const callerName of allowed) {
      const { code, text } = await callOperation(scenario, operation, callerName);
      expect.soft(code, `${callerName} received ${text}`).toBe('OK');
    }
  });

  if (refused.length === 0) return;

  it('refuses every other caller, without changing any row', async () => {
    const calls = [];
    for (const callerName of refused) {
      calls.push({ callerName, ...(await prepareCall(scenario, operation, callerName)) });
    }
    const checksums = await readTableChecksums();

    for (const { callerName, sendCall } of calls) {
      const expectedCodes = callerName === 'anonymous' ? ['UNAUTHENTICATED'] : ['FORBIDDEN', 'NOT_FOUND'];
      expect.soft((await sendCall()).code, callerName).toBeOneOf(expectedCodes);
    }

    expect(await readTableChecksums()).toEqual(checksums);
  });
});

it.each(getTestCases(OPERATIONS.filter(({ route }) => route.includes(':itemId'))))(
  "%s does not find the item through another agency's tour",
  async (_title, operation) => {
    const { validInput, sendCall } = await prepareCall(scenario, operation, 'otherAgencyAdmin');

    const result = await sendCall({
      ...validInput,
      params: { ...validInput.params, tourId: scenario.otherAgencyTour.id },
    });

    expect(result.code).toBe('NOT_FOUND');
  },
);
