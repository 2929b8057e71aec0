import { pickDate, pickTime } from '../../support/pickers';

import { getTourDate, pressControls, submitForm, TOUR_DAY_COUNT, type Scenario } from './scenario';

const FLIGHTS = [
  { dayNumber: 1, from: 'Istanbul', to: 'Jeddah' },
  { dayNumber: TOUR_DAY_COUNT, from: 'Jeddah', to: 'Istanbul' },
];

const PROGRAMME_ITEMS = [
  { dayNumber: 1, time: '12:00', title: 'Meet at the airport', meetingPlace: 'Istanbul Airport, door 4' },
  { dayNumber: 2, time: '08:00', title: 'Breakfast', meetingPlace: 'Hotel restaurant' },
  { dayNumber: 2, time: '09:30', title: 'First umrah', meetingPlace: 'Hotel lobby' },
];

export async function createTour({ admin, captureStep }: Scenario) {
  await admin.press('New tour');
  await admin.fillField('Tour name', 'Spring Umrah');
  await pickDate(admin, 'First day', getTourDate(1));
  await pickDate(admin, 'Last day', getTourDate(TOUR_DAY_COUNT));
  await admin.fillField('Departure city', 'Istanbul');
  await admin.fillField('Seats', '45');
  await admin.fillField('Price, with currency', '€1,850');
  await captureStep(admin, 'admin-tour-form');
  await admin.press('Save as draft');
  await captureStep(admin, 'admin-draft', 'Publish tour');
}

export async function addHotel({ admin, captureStep }: Scenario) {
  await pressControls(admin, /^Hotels/, 'Add a hotel');
  await admin.fillField('Hotel name', 'Ajyad Court');
  await admin.fillField('City', 'Makkah');
  await admin.fillField('Address', 'Ajyad Street 14');
  await pickDate(admin, 'Check-in', getTourDate(1));
  await pickDate(admin, 'Check-out', getTourDate(TOUR_DAY_COUNT));
  await admin.fillField('Name in Arabic', 'فندق أجياد كورت');
  await admin.fillField('Latitude', '21.4185, 39.8282');
  await submitForm(admin);
  await captureStep(admin, 'admin-hotels', 'Ajyad Court');
  await admin.press('Back');
}

export async function addFlights({ admin, captureStep }: Scenario) {
  await admin.press(/^Transport/);
  for (const { dayNumber, from, to } of FLIGHTS) {
    await admin.press('Add transport');
    await admin.fillField('Company', 'Saudia');
    await admin.fillField('From', from);
    await pickDate(admin, 'Departure date', getTourDate(dayNumber));
    await pickTime(admin, 'Departure time', '15:15');
    await admin.fillField('To', to);
    await pickTime(admin, 'Arrival time', '18:50');
    await submitForm(admin);
  }
  await captureStep(admin, 'admin-flights', 'Jeddah to Istanbul');
  await admin.press('Back');
}

export async function assignGuide({ admin, captureStep }: Scenario) {
  await pressControls(admin, /^Staff/, /^Yusuf Kaya/);
  await captureStep(admin, 'admin-assignment', 'Role on this tour');
  await submitForm(admin, 'Add to tour');
  await admin.press('Back');
}

export async function addProgramme({ guide, captureStep }: Scenario) {
  await pressControls(guide, /Spring Umrah/, /^Programme/);
  for (const { dayNumber, time, title, meetingPlace } of PROGRAMME_ITEMS) {
    const addButtons = guide.page.getByRole('button', { name: 'Add', exact: true });
    await addButtons.nth(dayNumber - 1).click();
    await guide.fillField('What happens', title);
    await pickTime(guide, 'Local time', time);
    await guide.fillField('Meeting place (optional)', meetingPlace);
    await submitForm(guide);
  }
  await captureStep(guide, 'guide-programme', 'First umrah');
  await guide.press('Back');
}

export async function addStarterPrayers({ guide, captureStep }: Scenario) {
  await pressControls(guide, /^Prayers/, 'Add the standard prayers');
  await captureStep(guide, 'guide-prayers', 'Talbiyah');
}

export async function publishTour({ admin, captureStep }: Scenario) {
  await admin.press('Publish tour');
  await admin.waitForText('Publish this tour?');
  await admin.press('Publish tour');
  await captureStep(admin, 'admin-published', 'Join requests');
}
