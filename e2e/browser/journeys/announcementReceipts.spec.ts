import { createContentItem, createTravellingGroup, moveTourToDay } from '@qafila/dev/testing';
import { fetchReceiptSummaries } from '@qafila/dev/testing/guideFixtures';

import { expect, test } from '../support/test';

test.use({ viewport: { width: 390, height: 680 } });

test('a card below the visible part of Today counts as seen only after scrolling to it', async ({ phone, server }) => {
  const { admin, leader, pilgrim, tour } = await createTravellingGroup(server);
  await moveTourToDay(admin, tour, 3);
  const body = 'We meet at King Fahd Gate. '.repeat(5);
  const lowerAnnouncement = await createContentItem(leader, tour, 'announcements', { body });
  const upperAnnouncement = await createContentItem(leader, tour, 'announcements', { body });

  async function fetchSeenIds() {
    const summaries = await fetchReceiptSummaries(leader, tour);
    return summaries
      .filter(({ unseenUserIds }) => !unseenUserIds.includes(pilgrim.id))
      .map(({ announcementId }) => announcementId);
  }

  await phone.signInAs(pilgrim);
  await expect.poll(fetchSeenIds).toEqual([upperAnnouncement.id]);

  await phone.page.getByTestId(`announcement-${lowerAnnouncement.id}`).evaluate((card) => card.scrollIntoView());
  await expect.poll(fetchSeenIds).toEqual([upperAnnouncement.id, lowerAnnouncement.id]);
});
