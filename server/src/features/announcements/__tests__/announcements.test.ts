import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  createContentItem,
  createTravellingGroup,
  deliverPushes,
  registerPushToken,
  setUpTestServer,
} from '../../../test-utils';

const server = setUpTestServer();

describe('posting an id again', () => {
  it('keeps one announcement, with the later text', async () => {
    const { leader, tour } = await createTravellingGroup(server);
    const id = randomUUID();

    await createContentItem(leader, tour, 'announcements', { id, title: 'Gate 79' });
    await createContentItem(leader, tour, 'announcements', { id, title: 'Gate 80' });

    const { announcements } = (await leader.get(`/tours/${tour.id}/content`)).json();
    expect(announcements).toMatchObject([{ id, title: 'Gate 80' }]);
  });

  it('sends no second push', async () => {
    const { leader, pilgrim, tour } = await createTravellingGroup(server);
    await registerPushToken(pilgrim);
    const id = randomUUID();

    await createContentItem(leader, tour, 'announcements', { id });
    await createContentItem(leader, tour, 'announcements', { id });

    expect(await deliverPushes(server, pilgrim)).toHaveLength(1);
  });

  it("is refused for the id of another tour's announcement", async () => {
    const otherGroup = await createTravellingGroup(server);
    const { id } = await createContentItem(otherGroup.leader, otherGroup.tour, 'announcements');
    const { leader, tour } = await createTravellingGroup(server);

    const response = await leader.post(`/tours/${tour.id}/announcements`, { id, title: 'Title', body: 'Body' });

    expect(response.statusCode).toBe(404);
  });
});
