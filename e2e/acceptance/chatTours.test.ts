import { createJoinRequest, createPublishedTour, createTravellingGroup } from '@qafila/dev/testing';

import { server } from './support/sharedServer';
import { startPhone } from './support/startPhone';

it("leaves My trip on the active tour when a later tour's chat is opened", async () => {
  const { admin, pilgrim } = await createTravellingGroup(server);
  const request = await createJoinRequest(pilgrim, await createPublishedTour(admin, { title: 'Shawwal Umrah' }));
  await admin.post(`/requests/${request.id}/approve`);
  const phone = await startPhone(server, pilgrim);

  await phone.press('Chat');
  await phone.press('Shawwal Umrah');
  await phone.findByText('Shawwal Umrah group');
  await phone.press('My trip');

  expect(await phone.findByRole('button', { name: 'I need help' })).toBeOnTheScreen();
});
