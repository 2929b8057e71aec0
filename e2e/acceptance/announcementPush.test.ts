import {
  createAdmin,
  createApprovedPilgrim,
  createAssignedStaff,
  createContentItem,
  createPublishedTour,
  getRelativeDate,
} from '@qafila/dev/testing';

import { tapLatestPush, waitForPushRegistration } from './support/pushes';
import { waitForLocalReceipt } from './support/receipts';
import { setUpServer } from './support/setUpServer';
import { startPhone } from './support/startPhone';

const server = setUpServer();

async function createTourWithPilgrim(startDate) {
  const admin = await createAdmin(server);
  const tour = await createPublishedTour(admin, { startDate });
  return { admin, tour, pilgrim: await createApprovedPilgrim(admin, tour) };
}

it("opens Today, with the guide's announcement on top, when its push is tapped", async () => {
  const { admin, tour, pilgrim } = await createTourWithPilgrim(getRelativeDate(1));
  await createContentItem(admin, tour, 'announcements', { title: 'Notice: welcome' });
  const pilgrimPhone = await startPhone(server, pilgrim);
  await pilgrimPhone.press('Hotel');
  await waitForPushRegistration(pilgrim);

  const guidePhone = await startPhone(server, await createAssignedStaff(admin, tour));
  await guidePhone.press('Manage');
  await guidePhone.press(tour.title);
  await guidePhone.press('Post an announcement');
  await guidePhone.fillField('Title', 'Notice: new gate');
  await guidePhone.fillField('Message', 'We meet at gate 79.');
  await guidePhone.press('Send to the group');
  await tapLatestPush(pilgrimPhone);

  await pilgrimPhone.findByText('We meet at gate 79.');
  expect(pilgrimPhone.getByRole('tab', { name: 'Today' })).toBeSelected();
  expect(pilgrimPhone.getAllByText(/^Notice:/)[0]).toHaveTextContent('Notice: new gate');
});

it('opens the tour of a push that launches the app, before its active window', async () => {
  const { admin, tour, pilgrim } = await createTourWithPilgrim(getRelativeDate(30));
  const phone = await startPhone(server, pilgrim);
  await waitForPushRegistration(pilgrim);
  phone.stopApp();
  const announcement = await createContentItem(admin, tour, 'announcements');

  await tapLatestPush(phone);
  phone.startApp();

  expect(await phone.findByText(announcement.title)).toBeOnTheScreen();
});

it('shows a new announcement in the app when notifications are refused', async () => {
  const { admin, tour, pilgrim } = await createTourWithPilgrim(getRelativeDate(1));
  const phone = await startPhone(server, pilgrim, {
    prepareDevice: (device) => device.permissions.notifications.setValue(false),
  });
  await phone.findByText('All days');

  const announcement = await createContentItem(admin, tour, 'announcements');

  expect(await phone.findByText(announcement.title)).toBeOnTheScreen();
});

it('clears the unread mark after the pilgrim has left Today', async () => {
  const { admin, tour, pilgrim } = await createTourWithPilgrim(getRelativeDate(1));
  const announcement = await createContentItem(admin, tour, 'announcements');
  const phone = await startPhone(server, pilgrim);
  await phone.findByText('New');
  await waitForLocalReceipt(phone, pilgrim, announcement);

  await phone.press('Hotel');
  await phone.press('Today');

  await phone.findByText(announcement.title);
  expect(phone.queryByText('New')).toBeNull();
});
