import { beforeAll, beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import { createContentItem, setUpTestServer } from '../test-utils';

import { createScenario, PERSONAL_DATA } from './operations/createScenario';
import { OPERATIONS } from './operations/operationTable';
import { prepareCall } from './operations/prepareCall';

const SECRET_FIELD_PATTERN = /"(?:\w*[tT]oken|\w*[pP]assword|code|identifier|email)":"([^"]+)"/g;
/** The base64 of `{"alg`, with which every access token starts. */
const JWT_PREFIX = 'eyJhbGci';

const logLines: string[] = [];
const server = setUpTestServer({ logger: { level: 'info', stream: { write: (line) => logLines.push(line) } } });

let scenario;
beforeAll(async () => void (scenario = await createScenario(server)));
beforeEach(() => void logLines.splice(0));

/** Returns the personal data, and the secrets in `jsonTexts`, that appear in the log. */
function listLoggedSecrets(jsonTexts: string[] = []) {
  const secrets = [...jsonTexts.join().matchAll(SECRET_FIELD_PATTERN)].map(([, value]) => value);
  const log = logLines.join('');
  return [JWT_PREFIX, ...Object.values(PERSONAL_DATA), ...secrets].filter((value) => log.includes(value));
}

function listLoggedErrors() {
  return logLines.flatMap((line) => JSON.parse(line).err ?? []);
}

/** Makes every write to every table violate a constraint. PostgreSQL reports that with the whole row. */
async function failAllWrites() {
  const { pool } = server.context;
  const { rows } = await pool.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const alterTables = (action) =>
    pool.query(rows.map(({ tablename }) => `ALTER TABLE ${tablename} ${action}`).join(';'));
  await alterTables('ADD CONSTRAINT always_fails CHECK (false) NOT VALID');
  onTestFinished(() => alterTables('DROP CONSTRAINT always_fails'));
}

it('logs a request as JSON with its route pattern, and without its parameters', async () => {
  await scenario.pilgrim.get(`/tours/${scenario.tour.id}?lat=${PERSONAL_DATA.latitude}`);

  expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
    { req: { method: 'GET', url: '/tours/:tourId' } },
    { res: { statusCode: 200 } },
  ]);
});

it('logs no secret or personal data when the operations succeed', async () => {
  const jsonTexts = [];

  for (const operation of OPERATIONS) {
    const { validInput, sendCall } = await prepareCall(scenario, operation, operation.access.allowed[0]);
    jsonTexts.push(JSON.stringify(validInput), (await sendCall()).text);
  }

  expect(logLines.length).toBeGreaterThan(OPERATIONS.length);
  expect(listLoggedSecrets(jsonTexts)).toEqual([]);
});

it('logs no secret or personal data when the operations fail in the database', async () => {
  const calls = [];
  for (const operation of OPERATIONS) calls.push(await prepareCall(scenario, operation, operation.access.allowed[0]));
  await failAllWrites();

  for (const { sendCall } of calls) await sendCall();

  expect(listLoggedErrors().map(({ message }) => message)).toContainEqual(expect.stringContaining('location_pings'));
  expect(listLoggedSecrets(calls.map(({ validInput }) => JSON.stringify(validInput)))).toEqual([]);
});

it('omits the value that a PostgreSQL data exception quotes', async () => {
  const error = await server.context.pool
    .query('SELECT $1::date', [PERSONAL_DATA.requestNote])
    .catch((reason) => reason);

  server.app.log.error({ err: error }, 'Operation failed');

  expect(listLoggedErrors()).toMatchObject([{ code: '22007' }]);
  expect(listLoggedSecrets()).toEqual([]);
});

it.each([
  ['a wrong password', `{"identifier":"${PERSONAL_DATA.phone}","password":"mistyped-password"}`],
  ['malformed JSON', '{"password":"mistyped-password" x'],
])('logs no credentials for a sign-in with %s', async (_title, body) => {
  await server.app.inject({
    method: 'POST',
    url: '/auth/login',
    headers: { 'content-type': 'application/json' },
    body,
  });

  expect(logLines).not.toEqual([]);
  expect(listLoggedSecrets([body])).toEqual([]);
});

it('logs neither the token nor the text of a push that fails', async () => {
  const device = { platform: 'ios', pushToken: 'device-push-token' };
  await scenario.pilgrim.put('/me/device', device);
  await createContentItem(scenario.guide, scenario.tour, 'announcements', { body: PERSONAL_DATA.directMessage });
  const sendSpy = vi.spyOn(server.pushSender, 'send').mockRejectedValue(new Error('Gateway unreachable'));
  onTestFinished(() => sendSpy.mockRestore());

  await server.runPendingJobs();

  expect(logLines.join('')).toContain('Gateway unreachable');
  expect(listLoggedSecrets([JSON.stringify(device)])).toEqual([]);
});
