export const en = {
  invitation: {
    question: 'Work for an agency?',
    action: 'Enter your code',
  },
  setup: {
    title: 'Who will guide your tours?',
    invitationHint: 'Send a code to each guide',
    phoneHint: 'To guide a tour yourself',
  },
  missingStaff: {
    message: 'This tour has no guide for pilgrims to call yet.',
    action: 'Assign a guide',
  },
  scanPassport: 'Scan a passport',
  approvedFor: 'Approved: {{tour}}',
  lastTour: 'Your last tour',
  openAnnouncement: 'Open',
};
