import { createTravellingGroup, moveTourToDay } from '@qafila/dev/testing';

import { expect, test } from '../support/test';

for (const messageCount of [2, 12]) {
  test(`the last of ${messageCount} messages stays above the composer when the banner grows`, async ({
    phone,
    server,
  }) => {
    const { admin, tour, pilgrim } = await createTravellingGroup(server);
    await moveTourToDay(admin, tour, 3);
    await phone.signInAs(pilgrim);
    await phone.press('Chat');
    await phone.press(/Umrah group/);
    await phone.waitForText('No messages yet');
    await phone.setOnline(false);
    for (let number = 1; number <= messageCount; number++) {
      await phone.fillField('Message', `We are at gate ${number}.`);
      await phone.press('Send');
      await phone.waitForText(`We are at gate ${number}.`);
    }
    await expect(phone.getText('Queued')).toBeInViewport({ ratio: 1 });

    await phone.page.evaluate(() => previewPhone.device.services.relayTransport.status.setValue('locationOff'));
    await phone.waitForText(/Turn on Location/);

    await expect(phone.getText('Queued')).toBeInViewport({ ratio: 1 });
  });
}
