import {
  createAdmin,
  createApprovedPilgrim,
  createContentItem,
  createPublishedTour,
  createSilentMp3,
  getRelativeDate,
  uploadFile,
} from '@qafila/dev/testing';

import { defineLoadStateScreenshots } from '../support/defineLoadStateScreenshots';
import { test } from '../support/test';

async function tapCounter(phone, tapCount) {
  for (let index = 0; index < tapCount; index++) await phone.press(/^Count a/);
}

async function attachRecording(phone, name, content) {
  const pendingChooser = phone.page.waitForEvent('filechooser');
  await phone.press(/Attach a recording/);
  await (await pendingChooser).setFiles({ name, mimeType: 'audio/mpeg', buffer: Buffer.from(content) });
  await phone.waitForText(name);
}

async function createActiveTour(server) {
  const admin = await createAdmin(server);
  const tour = await createPublishedTour(admin, { startDate: getRelativeDate(1), quota: 1 });
  return { admin, tour, pilgrim: await createApprovedPilgrim(admin, tour) };
}

test('counters', async ({ phone }) => {
  await phone.signInAs('pilgrim');
  await phone.press('Rituals');
  await tapCounter(phone, 3);
  await phone.captureScreen('rituals/tawaf', '3/7');
  await phone.press('Reset');
  await phone.captureScreen('rituals/reset', 'Start again from zero?');
  await phone.press('Not now');
  await tapCounter(phone, 4);
  await phone.captureScreen('rituals/tawaf-finished', 'Tawaf finished');
  await phone.press('Continue to sa’i');
  await tapCounter(phone, 2);
  await phone.setOnline(false);
  await phone.captureScreen('rituals/sai-offline', 'Safa to Marwah');
});

test('counters without a tour', async ({ phone }) => {
  await phone.signInAs('newPilgrim');
  await phone.press('Rituals');
  await phone.captureScreen('rituals/no-tour', '0/7');
  for (const kind of ['Tawaf', 'Sa’i', 'Tawaf', 'Tawaf']) {
    await phone.press(kind);
    await tapCounter(phone, 7);
    await phone.press('New count');
    await phone.press('Start again');
  }
  await phone.getText('1 min').evaluate((element) => element.scrollIntoView());
  await phone.captureScreen('rituals/recent-counts');
  await phone.press('All 4');
  await phone.captureScreen('rituals/history', 'Kept on this phone only');
});

test('prayer reader', async ({ phone }) => {
  await phone.signInAs('pilgrim');
  await phone.press('Rituals');
  await phone.press('All 10');
  await phone.captureScreen('rituals/prayers', 'At Maqam Ibrahim');
  await phone.press(/Between the two corners/);
  await phone.press('Play');
  await phone.waitForText(/^0:0[2-9]$/);
  await phone.press('Pause');
  await phone.captureScreen('rituals/reader', '0:14');
  await phone.press('Next prayer');
  await phone.press('Text size');
  await phone.press('Larger text');
  await phone.press('Larger text');
  await phone.captureScreen('rituals/reader-text-size', 'Text size 140%');
});

test('prayer reader without the audio file', async ({ phone }) => {
  await phone.failRequests(/\/files\//);
  await phone.signInAs('pilgrim');
  await phone.press('Prayers');
  await phone.press(/Talbiyah/);
  await phone.captureScreen('rituals/reader-download-failed', 'The audio did not download.');
  await phone.setOnline(false);
  await phone.press('Try again');
  await phone.captureScreen('rituals/reader-offline', /when you are back online/);
  await phone.stallRequests(/\/files\//);
  await phone.setOnline(true);
  await phone.captureScreen('rituals/reader-downloading', 'Downloading the audio');
});

test('prayer with a damaged recording, which staff then delete', async ({ phone, server }) => {
  const { admin, tour, pilgrim } = await createActiveTour(server);
  const audioKey = await uploadFile(admin, createSilentMp3().subarray(0, 20));
  const ritual = await createContentItem(admin, tour, 'rituals', { audioKey });
  await phone.signInAs(pilgrim);
  await phone.press('Rituals');
  await phone.press(/At the Black Stone/);
  await phone.captureScreen('rituals/reader-unplayable', /cannot be played/);
  await admin.delete(`/tours/${tour.id}/rituals/${ritual.id}`);
  await phone.captureScreen('rituals/reader-removed', 'This prayer was removed');
  await phone.press('Back');
  await phone.captureScreen('rituals/no-prayers', 'No prayers yet');
});

test('prayer times', async ({ phone }) => {
  await phone.signInAs('pilgrim');
  await phone.captureScreen('rituals/next-prayer', 'Next in Makkah');
  await phone.press(/^Prayer times/);
  await phone.captureScreen('rituals/times', 'Sunrise');
  await phone.press('Madinah');
  await phone.press('Next day');
  await phone.captureScreen('rituals/times-madinah', 'Next in Madinah');
});

test('prayer editor', async ({ phone, server }) => {
  await phone.signInAs((await createActiveTour(server)).admin);
  await phone.press('Prayers');
  await phone.press('Edit prayers');
  await phone.captureScreen('rituals/editor-empty', 'Standard umrah prayers');
  await phone.press('Add the standard prayers');
  await phone.captureScreen('rituals/editor', 'Talbiyah');
  await phone.press('Move “Talbiyah”');
  await phone.captureScreen('rituals/editor-move', 'At the top');
  await phone.press('At the top');
  await phone.press(/^Talbiyah/);
  await phone.captureScreen('rituals/form', 'Edit prayer');
  phone.allowErrorStatus(415);
  await attachRecording(phone, 'page.mp3', Buffer.from('<html></html>'));
  await phone.press('Save');
  await phone.captureScreen('rituals/form-refused', /kind of file/);
  await phone.press('Remove the recording');
  await attachRecording(phone, 'talbiyah.mp3', createSilentMp3());
  await phone.stallRequests(/\/files$/);
  await phone.press('Save');
  await phone.captureScreen('rituals/form-uploading', 'Sending the recording');
});

defineLoadStateScreenshots([
  { name: 'rituals/tab', login: 'pilgrim', urlPattern: /content$/, controlNames: ['Rituals'] },
]);
