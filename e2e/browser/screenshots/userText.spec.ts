import { createTourWithTexts } from '@qafila/dev/testing/createTourWithTexts';

import { test } from '../support/test';
import { visitScreens, type ScreenStep } from '../support/visitScreens';

const ARABIC_NAME = 'عبد الله الغامدي';
const ARABIC_PARAGRAPH = 'نلتقي الآن عند باب الملك فهد (79). يُرجى إحضار وشاح المجموعة وبطاقة الفندق.';

/** Each returns the text of a field that allows `maxLength` characters. */
const TEXT_FACTORIES = {
  longest: (maxLength: number) => '.'.padStart(maxLength, 'Abdurrahman Muhammad Al Madinah Al Munawwarah '),
  'longest-without-spaces': (maxLength: number) => ''.padStart(maxLength, 'Abdurrahman'),
  arabic: (maxLength: number) => (maxLength < 1000 ? ARABIC_NAME : ARABIC_PARAGRAPH),
};

/** Matches the text of any factory. */
const USER_TEXT = /Abdurrahman|عبد الله|نلتقي/;

function getApplicantSteps({ newPilgrim, applicant }): ScreenStep[] {
  return [
    { name: 'tours', login: newPilgrim, controlNames: [], expectedText: /seats left/ },
    { name: 'city-sheet', controlNames: ['Any city'], expectedText: 'Departure city' },
    { name: 'tour-detail', controlNames: ['Close', /seats left/], expectedText: 'Request to join' },
    { name: 'request-form', controlNames: ['Request to join'], expectedText: 'Send request' },
    { name: 'account', login: applicant, controlNames: ['Account'], expectedText: 'Sign out' },
    { name: 'own-requests', controlNames: [/^My requests/], expectedText: 'Pending' },
  ];
}

function getPilgrimSteps({ pilgrim }): ScreenStep[] {
  return [
    { name: 'today', login: pilgrim, controlNames: [], expectedText: 'Starts tomorrow' },
    { name: 'programme', controlNames: ['All days'], expectedText: /^Day 1 / },
    { name: 'documents', controlNames: ['Back', 'Documents'], expectedText: 'Rejected' },
    { name: 'hotel', controlNames: ['Back', 'Hotel'], expectedText: 'Your room' },
    { name: 'driver', controlNames: ['Show a driver'], expectedText: 'Show this to the driver' },
    { name: 'transport', controlNames: ['Back', 'Transport/Flights'], expectedText: '09:15' },
    { name: 'staff', controlNames: ['Staff'], expectedText: 'Agency' },
    { name: 'prayers', controlNames: ['Prayers'], expectedText: 'Text only' },
    { name: 'prayer-reader', controlNames: [/Text only/], expectedText: 'Prayer 1 of 1' },
    { name: 'chats', controlNames: ['Back', /^Chat(,|$)/], expectedText: / group$/ },
    { name: 'thread', controlNames: [/ group/], expectedText: /members$/ },
    { name: 'map', controlNames: ['Back', 'Map'], expectedText: 'Show list' },
    { name: 'map-person', controlNames: ['Show list', /last seen/], expectedText: 'Directions' },
    { name: 'help', controlNames: ['My trip', 'I need help'], expectedText: 'Alert the staff' },
  ];
}

function getAdminSteps({ admin }): ScreenStep[] {
  return [
    { name: 'seen-by', login: admin, controlNames: [/^Seen by/], expectedText: '2 travellers' },
    { name: 'roster', controlNames: ['Back', 'Roster'], expectedText: /^Room / },
    { name: 'roll-call', controlNames: ['Back', 'Roll call', 'Airport', 'Start counting'], expectedText: '0 of 2' },
    { name: 'manage', controlNames: ['Back', 'Back', 'Manage'], expectedText: '1 pending' },
    { name: 'team', controlNames: ['Team'], expectedText: '2 members' },
    { name: 'tour-hub', controlNames: ['Back', /1 pending/], expectedText: 'Needs you' },
    { name: 'requests-review', controlNames: [/^Join requests/], expectedText: 'Approve' },
    { name: 'announcements', controlNames: ['Back', /^Announcements/], expectedText: /^Seen by/ },
    { name: 'tour-staff', controlNames: ['Back', /^Staff/], expectedText: /Leader/ },
    { name: 'legs', controlNames: ['Back', /^Transport/], expectedText: /09:15/ },
    { name: 'hotels', controlNames: ['Back', /^Hotels/], expectedText: 'Add a hotel' },
    { name: 'hotel-form', controlNames: [USER_TEXT], expectedText: 'Save' },
    { name: 'tour-form', controlNames: ['Back', 'Back', /^Edit tour/], expectedText: 'Tour name' },
    { name: 'readiness', controlNames: ['Back', /^Documents/, /^Who is ready/], expectedText: 'Rejected' },
    { name: 'shared-files', controlNames: ['Back', /^Shared files/], expectedText: /Whole group/ },
    { name: 'document-queue', controlNames: ['Back', /^Document review/], expectedText: 'In review 1' },
    { name: 'document-review', controlNames: [/Passport ·/], expectedText: 'Surname', hasViewer: true },
  ];
}

// The tour is published, so on the shared server it would appear in other tests' lists.
test.use({ isSeeded: false });

for (const [textName, getText] of Object.entries(TEXT_FACTORIES)) {
  test(`${textName} text in every field`, async ({ phone, server }) => {
    test.slow();
    const users = await createTourWithTexts(server, getText, new Date(Date.now() + server.clockOffsetMs));
    const steps = [...getApplicantSteps(users), ...getAdminSteps(users), ...getPilgrimSteps(users)];
    await visitScreens(phone, steps, (name) => phone.captureScreen(`user-text/${textName}/${name}`));
  });
}
