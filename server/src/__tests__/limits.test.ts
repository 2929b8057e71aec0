import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { beforeAll, expect, it, onTestFinished } from 'vitest';

import { connectSocket, getMessageInput, setUpTestServer } from '../test-utils';

import { createScenario } from './operations/createScenario';
import { OPERATIONS } from './operations/operationTable';
import { prepareCall } from './operations/prepareCall';

const server = setUpTestServer();

let scenario;
beforeAll(async () => void (scenario = await createScenario(server)));

/** Sends the route's valid body with `overrides`, and returns the field issues of the response. */
async function getFieldIssues(route: string, overrides: object) {
  const operation = OPERATIONS.find((candidate) => candidate.route === route);
  const { validInput, sendCall } = await prepareCall(scenario, operation, operation.access.allowed[0]);
  const { code, text } = await sendCall({ ...validInput, body: { ...validInput.body, ...overrides } });
  if (code === 'OK') return {};
  const result = JSON.parse(text);
  return (result.error ?? result).fields;
}

it.each([
  ['POST /auth/signup', 'fullName', 120],
  ['POST /auth/signup', 'password', 128],
  ['PATCH /me', 'fullName', 120],
  ['PUT /me/password', 'newPassword', 128],
  ['PATCH /agency', 'name', 120],
  ['PATCH /travellers/:id', 'fullName', 120],
  ['POST /tours', 'title', 120],
  ['POST /tours', 'departureCity', 120],
  ['POST /tours', 'description', 4000],
  ['POST /tours/:tourId/requests', 'note', 1000],
  ['POST /requests/:id/reject', 'reason', 1000],
  ['POST /tours/:tourId/programme', 'title', 120],
  ['POST /tours/:tourId/hotels', 'city', 120],
  ['POST /tours/:tourId/announcements', 'title', 120],
  ['POST /tours/:tourId/announcements', 'body', 4000],
  ['POST /tours/:tourId/rituals', 'arabic', 4000],
  ['POST /tours/:tourId/rituals', 'transliteration', 4000],
  ['POST /tours/:tourId/rituals', 'translation', 4000],
  ['POST /tours/:tourId/documents', 'surname', 120],
  ['POST /documents/:id/reject', 'reason', 1000],
  ['POST /tours/:tourId/shared-files', 'title', 120],
  ['EMIT message:send', 'text', 4000],
])('%s limits %s to %i characters', async (route, fieldName, limit) => {
  expect(await getFieldIssues(route, { [fieldName]: '🕋'.repeat(limit) })).toEqual({});
  expect(await getFieldIssues(route, { [fieldName]: '🕋'.repeat(limit + 1) })).toEqual({
    [fieldName]: { code: 'tooLong', limit },
  });
});

it.each([
  ['POST /auth/signup', { password: '1234567' }, { password: { code: 'tooShort', limit: 8 } }],
  ['POST /tours', { quota: 1001 }, { quota: { code: 'tooLarge', limit: 1000 } }],
  ['POST /tours', { startDate: '2099-01-01', endDate: '2099-03-02' }, { endDate: { code: 'tourTooLong', limit: 60 } }],
  ['POST /tours/:tourId/requests', { companions: 6 }, { companions: { code: 'tooLarge', limit: 5 } }],
])('%s refuses %j with the field and its limit', async (route, overrides, expectedIssues) => {
  expect(await getFieldIssues(route, overrides)).toEqual(expectedIssues);
});

it.each([
  ['POST /tours/:tourId/pings', 'pings', 500],
  ['POST /relay/envelopes', 'envelopes', 20],
  ['POST /me/announcement-receipts', 'announcementIds', 100],
])('%s refuses too many %s without validating each one', async (route, fieldName, limit) => {
  const issues = await getFieldIssues(route, { [fieldName]: Array(80_000).fill({}) });

  expect(Object.keys(issues)).toHaveLength(1);
  expect(issues[fieldName]).toEqual({ code: 'tooLarge', limit });
});

it('closes a socket that sends a frame over 256 KB', async () => {
  const { socket } = await connectSocket(server, scenario.pilgrim);
  const input = getMessageInput(scenario.groupConversation, { text: 'x'.repeat(256 * 1024) });

  await expect(socket.emitWithAck('message:send', input)).rejects.toThrow('disconnected');
});

it.each([
  ['/tours', 'application/json', 256 * 1024],
  ['/files', 'multipart/form-data; boundary=x', 8 * 1024 * 1024],
])('POST %s refuses an oversized body before it is sent', async (path, contentType, limit) => {
  const headers = {
    authorization: `Bearer ${scenario.admin.accessToken}`,
    'content-type': contentType,
    'content-length': limit * 2,
  };
  const pendingRequest = request(`${server.url}${path}`, { method: 'POST', headers });
  onTestFinished(() => void pendingRequest.destroy());
  pendingRequest.flushHeaders();

  const [response] = await once(pendingRequest, 'response');

  expect(response.statusCode).toBe(413);
  expect((await json(response)).message).toContain(`limit=${limit}`);
});
