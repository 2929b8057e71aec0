import { uploadFile, type TestApi } from '@qafila/dev/testing';
import { createSharedFile } from '@qafila/dev/testing/documentFixtures';
import { createTourWithParty } from '@qafila/dev/testing/travellerFixtures';

import type { BrowserPhone } from './openBrowserPhone';

/** Shares `content` with a new pilgrim and opens it in the viewer. The tour is closed, so that no list shows it. */
export async function openSharedFile(phone: BrowserPhone, server: TestApi, content: Uint8Array): Promise<void> {
  const { admin, tour, pilgrim } = await createTourWithParty(server);
  await admin.post(`/tours/${tour.id}/close`);
  await createSharedFile(admin, tour, { fileKey: await uploadFile(admin, content) });
  await phone.signInAs(pilgrim);
  await phone.press('Account');
  await phone.press(/^Documents/);
  await phone.press(/^Umrah visa/);
}
