import { createAssignedStaff } from '@qafila/dev/testing';
import { createDocument, createSharedFile, TRUNCATED_PDF } from '@qafila/dev/testing/documentFixtures';
import { createTourWithParty } from '@qafila/dev/testing/travellerFixtures';
import { addCalendarDays } from '@qafila/domain';
import { waitFor } from '@testing-library/react-native';

import { openDocuments, startPhoneOnDocuments } from './support/documents';
import { tapLatestPush, waitForPushRegistration } from './support/pushes';
import { server } from './support/sharedServer';
import { startPhone } from './support/startPhone';

describe('review', () => {
  it("shows the pilgrim the admin's reason, and takes a resubmission from the prefilled form", async () => {
    const { admin, tour, pilgrim } = await createTourWithParty(server);
    await createDocument(pilgrim, tour);
    const pilgrimPhone = await startPhone(server, pilgrim);
    await waitForPushRegistration(pilgrim);

    const adminPhone = await startPhoneOnDocuments(server, admin);
    await adminPhone.press(/^Document review/);
    await adminPhone.press(/^Aisha Demir/);
    await adminPhone.press('Reject');
    await adminPhone.fillField('Reason', 'The number is wrong.');
    await adminPhone.press('Reject document');
    await adminPhone.findByText('Nothing to review');

    await tapLatestPush(pilgrimPhone);
    await pilgrimPhone.findByText('Rejected');
    await pilgrimPhone.findByText('“The number is wrong.”');
    await pilgrimPhone.press('Send again');
    await pilgrimPhone.fillField('Passport number', 'U87654321');
    await pilgrimPhone.press('Submit');

    expect(await pilgrimPhone.findByText('Passport ···· 4321')).toBeOnTheScreen();
    expect(await adminPhone.findByText('In review 1')).toBeOnTheScreen();
  });

  it('asks for the renewed passport when a later end date has made it too short', async () => {
    const { admin, tour, pilgrim } = await createTourWithParty(server);
    await createDocument(pilgrim, tour, { expiryDate: addCalendarDays(tour.endDate, 180) });
    await admin.patch(`/tours/${tour.id}`, { endDate: addCalendarDays(tour.endDate, 1) });

    const phone = await startPhoneOnDocuments(server, pilgrim);

    expect(await phone.findByRole('button', { name: 'Send the renewed document' })).toBeOnTheScreen();
  });

  it('opens the next document after an approval', async () => {
    const { admin, tour, pilgrim, travellers } = await createTourWithParty(server, { companions: 1 });
    await createDocument(pilgrim, tour);
    await createDocument(pilgrim, tour, { travellerId: travellers[1].id, number: 'U22222222' });
    const phone = await startPhoneOnDocuments(server, admin);

    await phone.press(/^Document review/);
    await phone.press(/^Aisha Demir/);
    await phone.press('Approve');

    expect(await phone.findByText('U22222222')).toBeOnTheScreen();
  });

  it('hides an open passport from a guide whose review right is withdrawn', async () => {
    const { admin, tour, pilgrim } = await createTourWithParty(server);
    await createDocument(pilgrim, tour, { number: 'U22222222' });
    const guide = await createAssignedStaff(admin, tour, { canReviewDocs: true });
    const phone = await startPhoneOnDocuments(server, guide);
    await phone.press(/^Document review/);
    await phone.press(/^Aisha Demir/);
    await phone.findByText('U22222222');

    await admin.put(`/tours/${tour.id}/staff/${guide.id}`, { staffRole: 'guide', canReviewDocs: false });

    await phone.waitForTextRemoval('U22222222');
    expect(await phone.findByText('This did not load')).toBeOnTheScreen();
  });

  it('shares the manifest as a file that starts with the UTF-8 byte order mark', async () => {
    const { admin } = await createTourWithParty(server);
    const phone = await startPhoneOnDocuments(server, admin);
    const { lastSharedFile } = phone.device.services.shareSheet;

    await phone.press('Export for Excel');

    await waitFor(() => expect(lastSharedFile.getValue()).not.toBeNull());
    expect(Buffer.from(lastSharedFile.getValue().content).toString()).toMatch(/^\uFEFFTraveller,.*\r\nAisha Demir,/);
  });
});

describe('shared files', () => {
  async function pickMissingVisa(admin) {
    const phone = await startPhoneOnDocuments(server, admin);
    phone.device.services.filePicker.setNextFile('visa.pdf', TRUNCATED_PDF);
    for (const name of [/^Who is ready/, 'Visa, Missing', 'Choose a file']) await phone.press(name);
    await phone.findByText('visa.pdf');
    return phone;
  }

  it('opens a visa in airplane mode after a restart, although Documents was never open', async () => {
    const { admin, tour, pilgrim, travellers } = await createTourWithParty(server);
    const phone = await startPhone(server, pilgrim);
    const { fileSystem } = phone.device.services;
    const visa = await createSharedFile(admin, tour, { travellerId: travellers[0].id });
    await waitFor(() => expect(fileSystem.listAllPaths().join()).toContain(`/sharedFiles/${visa.fileKey}`));
    await phone.waitForCachedText(visa.id);
    await phone.waitForCachedText('documentStatuses');

    phone.setOnline(false);
    phone.restartApp();
    await openDocuments(phone);
    await phone.press(/saved on this phone/);

    expect(await phone.findByText(`application/pdf, ${visa.byteCount} bytes`)).toBeOnTheScreen();
  });

  it('shares a missing visa with one traveller from the readiness list', async () => {
    const { admin, tour, pilgrim, travellers } = await createTourWithParty(server);
    const phone = await pickMissingVisa(admin);

    await phone.press('Share');

    await phone.findByLabelText('Visa, Shared');
    expect((await pilgrim.get(`/tours/${tour.id}/shared-files`)).json().items).toMatchObject([
      { travellerId: travellers[0].id, kind: 'visa', title: 'Umrah visa' },
    ]);
  });

  it('asks before it discards a picked file', async () => {
    const { admin } = await createTourWithParty(server);
    const phone = await pickMissingVisa(admin);

    await phone.press('Back');

    expect(await phone.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  it("deletes a removed file from the pilgrim's phone", async () => {
    const { admin, tour, pilgrim } = await createTourWithParty(server);
    await createSharedFile(admin, tour);
    const pilgrimPhone = await startPhoneOnDocuments(server, pilgrim);
    await pilgrimPhone.findByText(/saved on this phone/);

    const adminPhone = await startPhoneOnDocuments(server, admin);
    await adminPhone.press(/^Shared files/);
    await adminPhone.press('Remove Umrah visa');
    await adminPhone.press('Remove');

    await pilgrimPhone.findByText('No files yet');
    await waitFor(() => expect(pilgrimPhone.device.services.fileSystem.listAllPaths()).toEqual([]));
  });
});
