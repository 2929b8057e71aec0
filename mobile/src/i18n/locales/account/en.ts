export const en = {
  title: 'Account',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Your saved trip is removed from this phone. You will need the internet to sign in again.',
  missingPhone: {
    message: 'To guide a tour you need a phone number, so that pilgrims can call you.',
    action: 'Add my phone number',
  },
  profile: {
    title: 'Personal details',
    hint: 'Name, phone and e-mail',
    phone: 'Phone number',
    phoneHint: 'Use a number that works during the tour.',
    email: 'E-mail',
    emailHint: 'You can sign in with this or your phone number.',
    passwordHint: 'Needed to change your phone number or e-mail.',
  },
  password: {
    title: 'Change password',
    current: 'Current password',
    otherPhones: 'You stay signed in here. Any other phone is signed out.',
    changed: 'Password changed',
  },
  join: {
    title: "Join an agency's team",
    hint: 'For staff with an invitation code',
    message: 'If you work for an agency, ask its admin for an invitation code. Pilgrims do not need one.',
    code: 'Invitation code',
    submit: 'Join the team',
    done: 'Welcome to the team',
  },
  settings: {
    title: 'Settings',
    hint: 'Language, notifications, privacy',
    language: 'Language',
    restartHint: 'The app will restart',
    privacy: 'Sharing and privacy',
    version: 'Qafila, version {{version}}',
  },
  appearance: {
    title: 'Appearance',
    system: 'Same as my phone',
    light: 'Light',
    dark: 'Dark',
  },
  notifications: {
    title: 'Notifications',
    hint: 'Choose what alerts you',
    blockedHint: "Off in your phone's settings",
    blocked: "Notifications are off in your phone's settings, so you could miss a change of plan.",
    footer: 'Whatever you turn off still appears inside the app.',
    announcement: {
      title: 'Announcements',
      hint: 'News and changes of plan',
    },
    helpAlert: {
      title: 'Calls for help',
      hint: 'When help is needed or coming',
    },
    directMessage: {
      title: 'Private messages',
      hint: 'Written only to you',
    },
    groupMessage: {
      title: 'Group messages',
      hint: 'Everything in the group chat',
    },
    requestDecision: {
      title: 'Request decisions',
      hint: 'When the agency answers you',
    },
    documentReview: {
      title: 'Document checks',
      hint: 'The result for a passport or ID',
    },
    sharedFile: {
      title: 'Visas and tickets',
      hint: 'When a new file is ready',
    },
  },
  deletion: {
    title: 'Delete account',
    warning: 'This cannot be undone. If you have booked a tour, speak to your agency first.',
    data: {
      title: 'Your data is erased',
      hint: 'Your locations and photos, and the passports, visas and tickets of you and your companions.',
    },
    seats: {
      title: 'You leave your tours',
      hint: 'Your seats on future tours are given up.',
    },
    messages: {
      title: 'Your messages stay',
      hint: 'They no longer show your name.',
    },
    passwordHint: 'Enter your password to confirm.',
    submit: 'Delete my account for good',
    done: 'Your account was deleted',
  },
  recovery: {
    title: 'Something went wrong',
    message: 'This is not your fault. Everything saved on your phone is still there.',
    restart: 'Back to the app',
    resetCache: 'Download my trip again',
  },
};
