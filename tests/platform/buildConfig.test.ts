import Constants from 'expo-constants';

import createConfig from '../../frontend/app.config';
import { readBuildConfig } from '../../frontend/services/platform/buildConfig';

jest.mock('expo-constants', () => ({ expoConfig: null }));

afterEach(() => jest.restoreAllMocks());

function createConfigWith(environment) {
  jest.replaceProperty(process, 'env', environment);
  return createConfig();
}

function readConfigBuiltWith(environment) {
  Constants.expoConfig = JSON.parse(JSON.stringify(createConfigWith(environment)));
  return readBuildConfig();
}

describe('build configuration', () => {
  it('has no server, HTTP or error reporting by default', () => {
    expect(readConfigBuiltWith({})).toEqual({
      defaultServerUrl: null,
      allowsHttp: false,
      sentryDsn: null,
    });
  });

  it('passes the build environment to the app', () => {
    const config = readConfigBuiltWith({
      GATELINE_SERVER_URL: 'http://gateline.test:8000',
      GATELINE_ALLOW_HTTP: '1',
      SENTRY_DSN: 'https://key@sentry.test/1',
    });

    expect(config).toEqual({
      defaultServerUrl: 'http://gateline.test:8000',
      allowsHttp: true,
      sentryDsn: 'https://key@sentry.test/1',
    });
  });

  it.each(['http://gateline.test', 'gateline.test'])('refuses the server URL %s', (serverUrl) => {
    expect(() => createConfigWith({ GATELINE_SERVER_URL: serverUrl })).toThrow(
      'GATELINE_SERVER_URL must start with https://',
    );
  });

  it('allows cleartext traffic on both systems with GATELINE_ALLOW_HTTP=1', () => {
    const { ios, plugins } = createConfigWith({ GATELINE_ALLOW_HTTP: '1' });

    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
    expect(plugins).toContainEqual([
      'expo-build-properties',
      { android: { usesCleartextTraffic: true } },
    ]);
  });

  it.each([
    [{}, false],
    [{ SENTRY_AUTH_TOKEN: 'upload-token' }, true],
  ])('with the environment %j, sets source map upload to %s', (environment, isUploadEnabled) => {
    const { plugins } = createConfigWith(environment);

    expect(plugins.includes('@sentry/react-native/expo')).toBe(isUploadEnabled);
  });
});
