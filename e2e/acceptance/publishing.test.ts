import { createAdmin, createPilgrim } from '@qafila/dev/testing';

import { setUpServer } from './support/setUpServer';
import { startPhone } from './support/startPhone';

const server = setUpServer();

it('shows a pilgrim "2 seats left" on a tour that an admin created and published', async () => {
  const adminPhone = await startPhone(server, await createAdmin(server));
  await adminPhone.press('New tour');
  await adminPhone.fillField('Tour name', 'Spring Umrah');
  await adminPhone.press(/^First day/);
  await adminPhone.press('Next month');
  await adminPhone.press(/^10 /);
  await adminPhone.press(/^Last day/);
  await adminPhone.press(/^23 /);
  await adminPhone.fillField('Departure city', 'Istanbul');
  await adminPhone.fillField('Seats', '2');
  await adminPhone.fillField('Price, with currency', '€1,850');
  await adminPhone.press('Save as draft');
  await adminPhone.press('Publish tour');
  await adminPhone.findByText('Publish this tour?');
  await adminPhone.press('Publish tour');
  await adminPhone.findByText('Tour published');

  const pilgrimPhone = await startPhone(server, await createPilgrim(server));

  expect(await pilgrimPhone.findByRole('button', { name: 'Spring Umrah' })).toHaveTextContent(/2 seats left/);
});
