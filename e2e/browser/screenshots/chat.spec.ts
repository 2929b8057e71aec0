import { readFile } from 'node:fs/promises';

import { createChatTour, createMessage, moveTourToDay, uploadFile } from '@qafila/dev/testing';

import { defineLoadStateScreenshots } from '../support/defineLoadStateScreenshots';
import { expect, test } from '../support/test';

const CHAT_TAB = /^Chat(,|$)/;
const IMAGE_PATH = '../mobile/assets/images/madinah-day.webp';

async function createStartedTour(server) {
  const chat = await createChatTour(server);
  await moveTourToDay(chat.admin, chat.tour, 3);
  return chat;
}

async function openThread(phone, login, title = /Umrah group/) {
  await phone.signInAs(login);
  await phone.press(CHAT_TAB);
  await phone.press(title);
}

async function scrollThread(phone, deltaY: number) {
  await phone.page.mouse.move(195, 400);
  await phone.page.mouse.wheel(0, deltaY);
}

test('pilgrim', async ({ phone }) => {
  await phone.signInAs('pilgrim');
  await phone.press('Staff');
  await phone.captureScreen('chat/staff-section', 'Meryem Aksoy');
  await phone.press('Message Yusuf Kaya');
  await phone.captureScreen('chat/thread-empty', 'No messages yet');
  await phone.press('Back');
  await phone.press(CHAT_TAB);
  await phone.captureScreen('chat/list', /The lifts are busy/);
  await phone.press(/Meryem Aksoy/);
  await phone.captureScreen('chat/direct', 'I can come with you to translate.');
  await phone.press('Back');
  await phone.press(/Winter Umrah group/);
  await phone.captureScreen('chat/group', 'The lifts are busy, allow ten minutes.');

  await scrollThread(phone, -400);
  await phone.captureScreen('chat/group-scrolled', 'The Haram after Fajr this morning.');
  await phone.press(/The Haram after Fajr/);
  await phone.getControl('Share or save').waitFor();
  await phone.captureScreen('chat/image');
  await phone.press('Close');

  await phone.setOnline(false);
  await phone.fillField('Message', 'Thank you, we are coming down now.');
  await phone.press('Send');
  await expect(phone.getText('Queued')).toBeInViewport();
  await phone.captureScreen('chat/group-offline');
  await phone.fillField('Message', 'A very long message. '.repeat(192));
  await phone.captureScreen('chat/too-long', /characters too long/);
  await phone.press('Back');
  await phone.captureScreen('chat/list-offline');
  await phone.press('Account');
  await phone.press('Sign out');
  await phone.captureScreen('chat/sign-out-warning', /has not been sent yet/);
});

test('staff', async ({ phone }) => {
  await phone.signInAs('guide');
  await phone.press(CHAT_TAB);
  await phone.captureScreen('chat/list-staff', /Our room card/);
  await phone.press('New chat');
  await phone.captureScreen('chat/new-chat', 'Zeynep Arslan');
  await phone.fillField('Search', 'xyz');
  await phone.captureScreen('chat/new-chat-no-match', 'No one has this name');
  await phone.press('Back');
  await phone.press(/Winter Umrah group/);
  await phone.getText('The lifts are busy, allow ten minutes.').hover();
  await phone.page.mouse.down();
  await phone.captureScreen('chat/message-options', 'Copy text');
  await phone.page.mouse.up();
  await phone.press('Delete for everyone');
  await phone.captureScreen('chat/delete-confirmation', 'Delete this message?');
});

test('without a tour', async ({ phone }) => {
  await phone.signInAs('newPilgrim');
  await phone.press(CHAT_TAB);
  await phone.captureScreen('chat/no-tour', 'No chats yet');
});

test('image transfers', async ({ phone, server }) => {
  const { guide, pilgrim, group } = await createStartedTour(server);
  const imageKey = await uploadFile(guide, await readFile(IMAGE_PATH));
  const message = await createMessage(guide, group, { text: '', imageKey });
  await phone.failRequests(/\/files\//);
  await phone.stallRequests(/\/files$/);
  await openThread(phone, pilgrim);

  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.press('Add a photo');
  await (await fileChooser).setFiles(IMAGE_PATH);
  await phone.captureScreen('chat/image-attached', 'Photo ready to send');
  await phone.press(/Tap to load it/);
  await phone.captureScreen('chat/image-error', 'This did not load');
  await guide.delete(`/messages/${message.id}`);
  await phone.captureScreen('chat/image-deleted', 'This is no longer available.');
  await phone.press('Close');
  await phone.press('Send');
  await phone.captureScreen('chat/image-uploading', 'Queued');
});

test('refused message', async ({ phone, server }) => {
  const { admin, tour, guide, pilgrim } = await createStartedTour(server);
  await openThread(phone, pilgrim, /Yusuf Kaya/);
  await phone.setOnline(false);
  await phone.fillField('Message', 'Where does the bus wait?');
  await phone.press('Send');
  await admin.delete(`/tours/${tour.id}/staff/${guide.id}`);
  await phone.setOnline(true);
  await phone.waitForText('No longer in this tour');
  await phone.captureScreen('chat/failed', 'Failed');
  await phone.press('Discard');
  await phone.captureScreen('chat/discard-confirmation', 'Discard this message?');
  await phone.press('Discard');
  await phone.captureScreen('chat/closed', 'No messages yet');
});

test('long history', async ({ phone, server }) => {
  const { guide, pilgrim, group } = await createStartedTour(server);
  for (let number = 1; number <= 130; number++) await createMessage(guide, group, { text: `Room ${number} is ready.` });
  await openThread(phone, pilgrim);
  await expect(phone.getText('Room 130 is ready.')).toBeInViewport();
  await phone.captureScreen('chat/long-history');

  async function scrollBackTo(text: string) {
    await expect(async () => {
      await scrollThread(phone, -2000);
      await expect(phone.getText(text)).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [100], timeout: 30_000 });
  }

  await scrollThread(phone, -800);
  await phone.getControl('Go to the newest message').waitFor();
  await createMessage(guide, group, { text: 'Dinner is at 20:00.' });
  await phone.captureScreen('chat/jump-to-new', '1 new message');
  await phone.press('1 new message');
  await expect(phone.getText('Dinner is at 20:00.')).toBeInViewport();

  await phone.setOnline(false);
  await scrollBackTo('Earlier messages need the internet.');
  await phone.captureScreen('chat/older-offline');
  await phone.setOnline(true);
  await phone.press('Show earlier messages');
  await scrollBackTo('Room 1 is ready.');
});

defineLoadStateScreenshots([
  { name: 'chat/list', login: 'pilgrim', urlPattern: /\/conversations\?/, controlNames: [CHAT_TAB] },
  { name: 'chat/thread', login: 'pilgrim', urlPattern: /\/messages/, controlNames: [CHAT_TAB, /Winter Umrah group/] },
  { name: 'chat/new-chat', login: 'guide', urlPattern: /\/chat-contacts/, controlNames: [CHAT_TAB, 'New chat'] },
]);
