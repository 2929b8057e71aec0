import {
  createChatTour,
  createMessage,
  createSamplePng,
  getDirectConversation,
  getGroupConversation,
  listMessages,
  uploadFile,
} from '@qafila/dev/testing';
import { fireEvent, waitFor } from '@testing-library/react-native';

import { openGroupThread, sendText, startPhoneOnGroupThread } from './support/chatSteps';
import { tapLatestPush, waitForPushRegistration } from './support/pushes';
import { server } from './support/sharedServer';
import { startPhone } from './support/startPhone';

function countSavedImages({ device }) {
  return device.services.fileSystem.listAllPaths().filter((path) => path.includes('/chat/')).length;
}

it('queues a message in airplane mode, keeps it across a restart, and delivers it exactly once', async () => {
  const { guide, pilgrim, group } = await createChatTour(server);
  const guidePhone = await startPhoneOnGroupThread(server, guide);
  const pilgrimPhone = await startPhoneOnGroupThread(server, pilgrim);

  pilgrimPhone.setOnline(false);
  await sendText(pilgrimPhone, 'We are at gate 79');
  expect(await pilgrimPhone.findByText('Queued')).toBeOnTheScreen();
  pilgrimPhone.restartApp();
  await openGroupThread(pilgrimPhone);
  expect(await pilgrimPhone.findByText('Queued')).toBeOnTheScreen();
  pilgrimPhone.setOnline(true);

  await pilgrimPhone.findByText('Sent');
  expect(await guidePhone.findAllByText('We are at gate 79')).toHaveLength(1);
  expect(await listMessages(guide, group)).toHaveLength(1);
});

it('counts unread messages on the tab until their thread is read', async () => {
  const { tour, guide, pilgrim, group } = await createChatTour(server);
  await createMessage(guide, group);
  const phone = await startPhone(server, pilgrim);
  await createMessage(guide, await getDirectConversation(guide, tour, pilgrim));
  await phone.findByLabelText('Chat, 2 new messages');

  await openGroupThread(phone);
  await phone.press('Back');

  expect(await phone.findByLabelText('Chat, 1 new message')).toBeOnTheScreen();
  await waitFor(async () => expect((await getGroupConversation(pilgrim, tour)).readSequence).toBe(1));
});

it('sends text while an image upload keeps failing, and the image afterwards', async () => {
  const { guide, pilgrim, group } = await createChatTour(server);
  const phone = await startPhoneOnGroupThread(server, pilgrim);
  const { filePicker, fileTransfer } = phone.device.services;
  fileTransfer.isInterrupted.setValue(true);
  filePicker.setNextFile('photo.png', createSamplePng());
  await phone.press('Add a photo');
  await phone.press('Send');
  await phone.waitForTextRemoval('Photo ready to send');

  await sendText(phone, 'Text after the photo');
  await phone.findByText('Sent');
  fileTransfer.isInterrupted.setValue(false);

  await phone.waitForTextRemoval('Queued');
  expect(await listMessages(guide, group)).toMatchObject([
    { text: 'Text after the photo' },
    { imageKey: expect.any(String) },
  ]);
});

it('removes a deleted message and its image from a phone that was offline at the time', async () => {
  const { guide, pilgrim, group } = await createChatTour(server);
  await createMessage(guide, group, { text: 'Wrong photo', imageKey: await uploadFile(guide, createSamplePng()) });
  const guidePhone = await startPhoneOnGroupThread(server, guide);
  const pilgrimPhone = await startPhoneOnGroupThread(server, pilgrim);
  await waitFor(() => expect(countSavedImages(pilgrimPhone)).toBe(1));
  pilgrimPhone.setOnline(false);

  fireEvent(await guidePhone.findByText('Wrong photo'), 'longPress');
  await guidePhone.press('Delete for everyone');
  await guidePhone.press('Delete');
  await guidePhone.findByText('This message was deleted');
  pilgrimPhone.setOnline(true);

  await pilgrimPhone.findByText('This message was deleted');
  expect(pilgrimPhone.queryByText('Wrong photo')).toBeNull();
  expect(countSavedImages(pilgrimPhone)).toBe(0);
});

it('keeps the history and a draft readable after an offline restart', async () => {
  const { guide, pilgrim, group } = await createChatTour(server);
  await createMessage(guide, group, { text: 'We leave at 14:30' });
  const phone = await startPhoneOnGroupThread(server, pilgrim);
  await phone.findByText('We leave at 14:30');
  await phone.fillField('Message', 'From which door');

  phone.setOnline(false);
  phone.restartApp();
  await openGroupThread(phone);

  expect(await phone.findByText('We leave at 14:30')).toBeOnTheScreen();
  expect(phone.getByDisplayValue('From which door')).toBeOnTheScreen();
});

it('shows a refused message to a guide from the Staff section as failed, and sends it on retry', async () => {
  const { admin, tour, guide, pilgrim } = await createChatTour(server);
  const phone = await startPhone(server, pilgrim);
  await phone.press('Staff');
  await phone.press('Message Yusuf Kaya');
  await phone.findByLabelText('Message');
  phone.setOnline(false);
  await sendText(phone, 'Where is the bus?');
  await admin.delete(`/tours/${tour.id}/staff/${guide.id}`);
  phone.setOnline(true);
  await phone.findByText('Failed');

  await admin.put(`/tours/${tour.id}/staff/${guide.id}`, { staffRole: 'guide', canReviewDocs: false });
  await phone.press('Try again');

  expect(await phone.findByText('Sent')).toBeOnTheScreen();
});

it('opens the thread of a chat that an admin starts, when its push launches the app', async () => {
  const { admin, pilgrim } = await createChatTour(server);
  const pilgrimPhone = await startPhone(server, pilgrim);
  await waitForPushRegistration(pilgrim);
  pilgrimPhone.stopApp();
  const adminPhone = await startPhone(server, admin);
  await adminPhone.press('Chat');
  await adminPhone.press('New chat');
  await adminPhone.press('Aisha Demir');
  await sendText(adminPhone, 'Your visa is ready');

  await tapLatestPush(pilgrimPhone);
  pilgrimPhone.startApp();

  await pilgrimPhone.findByRole('heading', { name: 'Zeynep Arslan' });
  expect(await pilgrimPhone.findByText('Your visa is ready')).toBeOnTheScreen();
});

it('warns of queued messages before a sign-out', async () => {
  const { pilgrim } = await createChatTour(server);
  const phone = await startPhoneOnGroupThread(server, pilgrim);
  phone.setOnline(false);
  await sendText(phone, 'We are at gate 79');

  await phone.press('Back');
  await phone.press('Account');
  await phone.press('Sign out');

  expect(await phone.findByText(/^1 message has not been sent yet/)).toBeOnTheScreen();
});
