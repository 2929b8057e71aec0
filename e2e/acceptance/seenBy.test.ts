import { createContentItem, createTravellingGroup } from '@qafila/dev/testing';
import { fetchReceiptSummaries } from '@qafila/dev/testing/guideFixtures';
import { mockViewBounds } from '@qafila/mobile/src/test-utils/mockViewBounds';

import { waitForLocalReceipt, waitForServerReceipt } from './support/receipts';
import { server } from './support/sharedServer';
import { startPhone } from './support/startPhone';

it('counts a pilgrim who opens Today, and lets the guide call the one who has not', async () => {
  const { leader, pilgrim, otherPilgrim, tour } = await createTravellingGroup(server);
  await createContentItem(leader, tour, 'announcements');
  const leaderPhone = await startPhone(server, leader);
  await leaderPhone.findByText('Seen by 0 of 2');

  await startPhone(server, pilgrim);
  await leaderPhone.press(/Seen by 1 of 2/);
  await leaderPhone.press('Call Omar Şahin');

  expect(leaderPhone.queryByText('Aisha Demir')).toBeNull();
  expect(leaderPhone.device.lastOpenedUrl.getValue()).toBe(`tel:${otherPilgrim.phone}`);
});

it('reports an announcement that was seen offline after a restart and a reconnection', async () => {
  const { leader, pilgrim, tour } = await createTravellingGroup(server);
  const phone = await startPhone(server, pilgrim);
  await phone.press('Hotel');
  const announcement = await createContentItem(leader, tour, 'announcements');
  await phone.waitForCachedText(announcement.title);
  phone.setOnline(false);
  await phone.press('Today');
  await waitForLocalReceipt(phone, pilgrim, announcement);

  phone.restartApp();
  phone.setOnline(true);

  await waitForServerReceipt(leader, pilgrim, announcement);
});

it('does not count a card that is scrolled out of view on Today', async () => {
  const { leader, pilgrim, tour } = await createTravellingGroup(server);
  const visibleAnnouncement = await createContentItem(leader, tour, 'announcements');
  const hiddenAnnouncement = await createContentItem(leader, tour, 'announcements');
  mockViewBounds({ [`announcement-${hiddenAnnouncement.id}`]: { top: -200, height: 120 } });

  await startPhone(server, pilgrim);
  await waitForServerReceipt(leader, pilgrim, visibleAnnouncement);

  const [hiddenSummary] = await fetchReceiptSummaries(leader, tour);
  expect(hiddenSummary.unseenUserIds).toContain(pilgrim.id);
});

it('counts an older announcement once the pilgrim opens the full list', async () => {
  const { leader, pilgrim, tour } = await createTravellingGroup(server);
  const oldestAnnouncement = await createContentItem(leader, tour, 'announcements');
  await createContentItem(leader, tour, 'announcements');
  await createContentItem(leader, tour, 'announcements');
  const phone = await startPhone(server, pilgrim);

  await phone.press('+1 new');

  await waitForServerReceipt(leader, pilgrim, oldestAnnouncement);
});

it('shows a pilgrim neither the receipts nor the roster', async () => {
  const { leader, pilgrim, tour } = await createTravellingGroup(server);
  const announcement = await createContentItem(leader, tour, 'announcements');

  const phone = await startPhone(server, pilgrim);
  await phone.findByText(announcement.title);

  expect(phone.queryAllByText(/Seen by|Who has seen it|Roster/)).toHaveLength(0);
});
