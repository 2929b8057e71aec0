import {
  createApprovedPilgrim,
  createContentItem,
  createSilentMp3,
  createTourInActiveWindow,
  uploadFile,
} from '@qafila/dev/testing';
import { waitFor } from '@testing-library/react-native';

import { server } from './support/sharedServer';
import { startPhone } from './support/startPhone';

async function startPilgrimPhone(options?) {
  const { admin, tour } = await createTourInActiveWindow(server);
  const audioKey = await uploadFile(admin, createSilentMp3(5));
  const ritual = await createContentItem(admin, tour, 'rituals', { audioKey });
  const phone = await startPhone(server, await createApprovedPilgrim(admin, tour), options);
  const isAudioSaved = () =>
    phone.device.services.fileSystem.listAllPaths().some((path) => path.endsWith(`/audio/${audioKey}`));
  return { admin, ritual, phone, isAudioSaved };
}

it('plays a prayer that was never opened, in airplane mode after a restart', async () => {
  const { phone, ritual, isAudioSaved } = await startPilgrimPhone();
  await phone.waitForCachedText(ritual.audioKey);
  await waitFor(() => expect(isAudioSaved()).toBe(true));

  phone.setOnline(false);
  phone.restartApp();
  await phone.press('Prayers');
  await phone.press(/At the Black Stone/);
  await phone.press('Play');

  expect(await phone.findByLabelText('Pause')).toBeOnTheScreen();
  expect(phone.getByText('0:05')).toBeOnTheScreen();
  expect(phone.getByText(ritual.arabic)).toBeOnTheScreen();
});

it('offers a retry after an interrupted download', async () => {
  const { phone } = await startPilgrimPhone({
    prepareDevice: (device) => device.services.fileTransfer.isInterrupted.setValue(true),
  });
  await phone.press('Rituals');
  await phone.press(/At the Black Stone/);

  expect(await phone.findByText('The audio did not download.')).toBeOnTheScreen();
  phone.device.services.fileTransfer.isInterrupted.setValue(false);
  await phone.press('Try again');

  expect(await phone.findByText('0:05')).toBeOnTheScreen();
});

it("deletes the phone's copy when staff delete the prayer", async () => {
  const { admin, ritual, isAudioSaved } = await startPilgrimPhone();
  await waitFor(() => expect(isAudioSaved()).toBe(true));

  await admin.delete(`/tours/${ritual.tourId}/rituals/${ritual.id}`);

  await waitFor(() => expect(isAudioSaved()).toBe(false));
});

it('keeps the form after a failed upload, and saves it on the next try', async () => {
  const { admin, tour } = await createTourInActiveWindow(server);
  const phone = await startPhone(server, admin);
  const { filePicker, fileTransfer } = phone.device.services;
  await phone.press('Prayers');
  await phone.press('Edit prayers');
  await phone.press('Add a prayer');
  await phone.fillField('Title', 'Drinking Zamzam');
  filePicker.setNextFile('zamzam.mp3', createSilentMp3());
  await phone.press(/Attach a recording/);
  await phone.findByText('zamzam.mp3');

  fileTransfer.isInterrupted.setValue(true);
  await phone.press('Save');
  await phone.findByText("Can't reach the server");
  fileTransfer.isInterrupted.setValue(false);
  await phone.press('Save');

  await phone.findByText('With audio');
  expect((await admin.get(`/tours/${tour.id}/content`)).json().rituals).toMatchObject([
    { title: 'Drinking Zamzam', audioKey: expect.stringMatching(/\.mp3$/) },
  ]);
});
