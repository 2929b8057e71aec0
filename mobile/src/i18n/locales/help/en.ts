export const en = {
  title: 'I need help',
  agency: 'Agency',
  hotel: 'Hotel',
  passerby: {
    instruction: 'Show this to anyone nearby',
    request: 'I cannot find my group. Please call my tour leader.',
  },
  driver: {
    title: 'Show a driver',
    instruction: 'Show this to the driver',
    request: 'Please take me to this hotel.',
  },
  raise: 'Alert the staff',
  raiseHint: 'The alert tells your tour’s staff where you are.',
  status: {
    queued: 'Your alert is waiting for a connection. Keep the app open, and call if you can.',
    failed: 'Your alert could not be sent. Please call instead.',
    delivered: 'Your alert was sent with your position. Nobody has answered yet.',
    deliveredWithoutPosition: 'Your alert was sent without your position. Call to say where you are.',
    answered: '{{name}} is coming. Stay where you are.',
  },
  safe: {
    action: 'I am safe now',
    title: 'Close your alert?',
    message: 'The staff will stop looking for you.',
  },
  closedBy: '{{name}} closed your help alert.',
  needsHelp: '{{name}} needs help',
  showOnMap: 'Show on the map',
  answer: 'I am coming',
  answeredBy: '{{name}} is on the way.',
  ownAnswer: {
    queued: 'Your answer is waiting for a connection.',
    failed: 'Your answer could not be sent. Please call instead.',
    delivered: 'You answered that you are coming.',
  },
  close: {
    action: 'Close alert',
    title: 'Is {{name}} safe?',
    message: 'The alert closes for all of the tour’s staff.',
    confirm: 'Yes, close it',
  },
};
