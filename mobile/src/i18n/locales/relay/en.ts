export const en = {
  title: 'Send by Bluetooth',
  description: 'Without internet, nearby group phones pass on messages, locations and calls for help.',
  noPeers: 'Ready. No group phone is nearby right now.',
  peerCount_one: '{{count}} group phone is nearby.',
  peerCount_other: '{{count}} group phones are nearby.',
  status: {
    starting: 'Starting Bluetooth…',
    disabled: 'Off. What you send waits for the internet.',
    noActiveTour: 'It starts by itself three days before your tour.',
    missingKeys: 'Connect to the internet once to set it up.',
    unsupported: 'This phone cannot send by Bluetooth. Everything else works as usual.',
    poweredOff: 'Turn on Bluetooth to reach nearby group phones.',
    permissionDenied: 'Allow Qafila to use Bluetooth in your phone’s settings.',
    locationOff: 'Turn on Location. This phone needs it to find nearby group phones.',
    failed: 'Bluetooth did not start. Turn this switch off and on again.',
  },
  internetOnly: {
    image: 'Photos wait for the internet.',
    longText: 'Too long for Bluetooth. It waits for the internet.',
  },
  banner: {
    offline: 'No internet. {{status}}',
    unreachable: "Can't reach the server. {{status}}",
  },
};
