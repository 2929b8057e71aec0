export const en = {
  title: 'Account',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Your saved trip is removed from this phone. You will need the internet to sign in again.',
};
