export const en = {
  tagline: 'Your umrah, together',
  identifier: 'E-mail or phone number',
  identifierHint: 'With a phone number, your guide can call you.',
  password: 'Password',
  fullName: 'Full name',
  fullNameHint: 'As it is in your passport.',
  signIn: 'Sign in',
  signUp: 'Sign up',
  createAccount: 'Create an account',
  signUpSubtitle: 'One account covers your whole family',
  newPassword: 'New password',
  codeHint: 'Capitals, spaces and dashes do not matter.',
};
