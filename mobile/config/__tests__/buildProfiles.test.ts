import easJson from '../../eas.json';

const RELEASE_PROFILES = Object.keys(easJson.build).filter((profile) => profile !== 'development');

function loadAppConfig(profile, serverUrl) {
  jest.replaceProperty(process, 'env', { ...process.env, EAS_BUILD_PROFILE: profile, QAFILA_SERVER_URL: serverUrl });
  let config;
  jest.isolateModules(() => (config = jest.requireActual('../../app.config').default));
  return config;
}

afterEach(() => jest.restoreAllMocks());

describe.each(RELEASE_PROFILES)('the %s profile', (profile) => {
  it('embeds an https server URL', () => {
    expect(loadAppConfig(profile, 'https://qafila.example').extra.serverUrl).toBe('https://qafila.example');
  });

  it.each([undefined, 'http://qafila.example', 'qafila.example', 'https://', 'https://qafila.example/api'])(
    'rejects serverUrl=%s',
    (serverUrl) => {
      expect(() => loadAppConfig(profile, serverUrl)).toThrow('must be an https URL');
    },
  );
});

describe('the development profile', () => {
  it('accepts an http server URL', () => {
    expect(loadAppConfig('development', 'http://laptop.test:3000').extra.serverUrl).toBe('http://laptop.test:3000');
  });

  it('defaults to the dev server', () => {
    expect(loadAppConfig('development', undefined).extra.serverUrl).toBe('http://localhost:3000');
  });

  it('allows cleartext traffic to the local network on iOS', () => {
    const { NSAppTransportSecurity } = loadAppConfig('development', undefined).ios.infoPlist;

    expect(NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true });
  });
});
