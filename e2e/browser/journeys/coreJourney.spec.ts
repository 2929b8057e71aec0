import { getRelativeDate, TEST_PASSWORD } from '@qafila/dev/testing';

import { openBrowserPhone } from '../support/openBrowserPhone';
import { pickDate, pickTime } from '../support/pickers';
import { ADMIN_EMAIL, runCreateAgencyCommand } from '../support/runCreateAgencyCommand';
import { expect, test } from '../support/test';

// The admin's phone is east of Saudi Arabia and the pilgrim's is west of it.
test.use({ isSeeded: false, timezoneId: 'Asia/Jakarta' });

const startDate = getRelativeDate(1);

async function createTour(phone) {
  await phone.press('New tour');
  await phone.fillField('Tour name', 'Spring Umrah');
  await pickDate(phone, 'First day', startDate);
  await pickDate(phone, 'Last day', getRelativeDate(14));
  await phone.fillField('Departure city', 'İstanbul ');
  await phone.fillField('Seats', '٤٥');
  await phone.fillField('Price, with currency', '€1,850');
  await phone.press('Save as draft');
}

async function saveItemAndReturn(phone, expectedText) {
  await phone.press('Save');
  await phone.getControl('Save').waitFor({ state: 'detached' });
  await phone.waitForText(expectedText);
  await phone.press('Back');
}

async function addHotel(phone) {
  await phone.press(/^Hotels/);
  await phone.press('Add a hotel');
  await phone.fillField('Hotel name', 'Ajyad Court');
  await phone.fillField('City', 'Makkah');
  await phone.fillField('Address', 'Ajyad Street 14');
  await pickDate(phone, 'Check-in', startDate);
  await pickDate(phone, 'Check-out', getRelativeDate(10));
  await phone.fillField('Latitude', '21.4225, 39.8262');
  await saveItemAndReturn(phone, 'Ajyad Court');
}

async function addFlight(phone) {
  await phone.press(/^Transport/);
  await phone.press('Add transport');
  await phone.fillField('Company', 'Saudia');
  await phone.fillField('From', 'Istanbul');
  await pickDate(phone, 'Departure date', startDate);
  await pickTime(phone, 'Departure time', '15:15');
  await phone.fillField('To', 'Jeddah');
  await pickDate(phone, 'Arrival date', startDate);
  await pickTime(phone, 'Arrival time', '18:50');
  await saveItemAndReturn(phone, 'Istanbul to Jeddah');
}

async function addProgrammeItem(phone) {
  await phone.press(/^Programme/);
  await phone.page.getByRole('button', { name: 'Add', exact: true }).first().click();
  await phone.fillField('What happens', 'Meet at the airport');
  await pickTime(phone, 'Local time', '12:00');
  await saveItemAndReturn(phone, 'Meet at the airport');
}

test('a tour typed in by an admin is requested, approved and followed by a new pilgrim', async ({
  phone: adminPhone,
  server,
  browser,
}) => {
  test.slow();
  await runCreateAgencyCommand(server);
  await adminPhone.fillField('E-mail or phone number', ADMIN_EMAIL);
  await adminPhone.fillField('Password', TEST_PASSWORD);
  await adminPhone.press('Sign in');
  await createTour(adminPhone);
  await addHotel(adminPhone);
  await addFlight(adminPhone);
  await addProgrammeItem(adminPhone);
  await adminPhone.press('Publish tour');
  await adminPhone.waitForText('Publish this tour?');
  await adminPhone.press('Publish tour');
  await adminPhone.press(/^Join requests/);

  const pilgrimPhone = await openBrowserPhone(
    await browser.newPage({ timezoneId: 'America/Los_Angeles' }),
    server,
    '2',
  );
  await pilgrimPhone.press('Create an account');
  await pilgrimPhone.fillField('Full name', 'Aisha Demir');
  await pilgrimPhone.fillField('E-mail or phone number', '0532 123 45 67');
  await pilgrimPhone.fillField('Password', TEST_PASSWORD);
  await pilgrimPhone.press('Sign up');
  await pilgrimPhone.press(/Spring Umrah.*14 days/);
  await pilgrimPhone.press('Request to join');
  await pilgrimPhone.press('Send request');

  await adminPhone.press('Approve');

  await pilgrimPhone.press('Open my trip');
  await expect(pilgrimPhone.getText('Day 0')).toBeVisible();
  await expect(pilgrimPhone.getText('Meet at the airport')).toBeVisible();
  await pilgrimPhone.press('Transport/Flights');
  await expect(pilgrimPhone.getText('3 h 35 min')).toBeVisible();
  await expect(pilgrimPhone.getText('15:15')).toBeVisible();
  await pilgrimPhone.press('Hotel');
  await expect(pilgrimPhone.getText('Check-in').locator('..')).toContainText(` ${Number(startDate.slice(-2))} `);
  await pilgrimPhone.press('Directions');
  expect(await pilgrimPhone.page.evaluate(() => previewPhone.device.lastOpenedUrl.getValue())).toContain(
    '21.4225,39.8262',
  );
  expect(pilgrimPhone.consoleProblems).toEqual([]);
});
