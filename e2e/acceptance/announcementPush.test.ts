import { createContentItem, createTourWithParty, createTravellingGroup } from '@qafila/dev/testing';

import { tapLatestPush, waitForPushRegistration } from './support/pushes';
import { waitForLocalReceipt } from './support/receipts';
import { server } from './support/sharedServer';
import { startPhone } from './support/startPhone';

it("opens Today, with the guide's announcement on top, when its push is tapped", async () => {
  const { admin, tour, leader, pilgrim } = await createTravellingGroup(server);
  await createContentItem(admin, tour, 'announcements', { title: 'Notice: welcome' });
  const pilgrimPhone = await startPhone(server, pilgrim);
  await pilgrimPhone.press('Hotel');
  await waitForPushRegistration(pilgrim);

  const leaderPhone = await startPhone(server, leader);
  await leaderPhone.press('Manage');
  await leaderPhone.press(tour.title);
  await leaderPhone.press('Post an announcement');
  await leaderPhone.fillField('Title', 'Notice: new gate');
  await leaderPhone.fillField('Message', 'We meet at gate 79.');
  await leaderPhone.press('Send to the group');
  await tapLatestPush(pilgrimPhone);

  await pilgrimPhone.findByText('We meet at gate 79.');
  expect(pilgrimPhone.getByRole('tab', { name: 'Today' })).toBeSelected();
  expect(pilgrimPhone.getAllByText(/^Notice:/)[0]).toHaveTextContent('Notice: new gate');
});

it('opens the tour of a push that launches the app, before its active window', async () => {
  const { admin, tour, pilgrim } = await createTourWithParty(server);
  const phone = await startPhone(server, pilgrim);
  await waitForPushRegistration(pilgrim);
  phone.stopApp();
  const announcement = await createContentItem(admin, tour, 'announcements');

  await tapLatestPush(phone);
  phone.startApp();

  expect(await phone.findByText(announcement.title)).toBeOnTheScreen();
});

it('shows a new announcement in the app when notifications are refused', async () => {
  const { admin, tour, pilgrim } = await createTravellingGroup(server);
  const phone = await startPhone(server, pilgrim, {
    prepareDevice: (device) => device.permissions.notifications.setValue(false),
  });
  await phone.findByText('All days');

  const announcement = await createContentItem(admin, tour, 'announcements');

  expect(await phone.findByText(announcement.title)).toBeOnTheScreen();
});

it('clears the unread mark after the pilgrim has left Today', async () => {
  const { admin, tour, pilgrim } = await createTravellingGroup(server);
  const announcement = await createContentItem(admin, tour, 'announcements');
  const phone = await startPhone(server, pilgrim);
  await phone.findByText('New');
  await waitForLocalReceipt(phone, pilgrim, announcement);

  await phone.press('Hotel');
  await phone.press('Today');

  await phone.findByText(announcement.title);
  expect(phone.queryByText('New')).toBeNull();
});
