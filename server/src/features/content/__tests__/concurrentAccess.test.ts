import { expect, it } from 'vitest';

import { createPilgrim, createTravellingGroup, setUpTestServer } from '../../../test-utils';

const server = setUpTestServer();

it('authenticates and authorises each caller of concurrent requests', async () => {
  const { tour, leader, pilgrim, otherPilgrim: signedOutPilgrim } = await createTravellingGroup(server);
  await signedOutPilgrim.post('/auth/logout');
  const callers = [signedOutPilgrim, pilgrim, await createPilgrim(server), leader];

  const responses = await Promise.all(callers.map((caller) => caller.get(`/tours/${tour.id}/content`)));

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([401, 200, 403, 200]);
});
