import { getBatteryLevelAsync } from 'expo-battery';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { deviceInformation } from '../../frontend/services/platform/deviceInformation';
import { hashSha256 } from '../../frontend/services/platform/hashing';
import { createKeepAwake } from '../../frontend/services/platform/keepAwake';

jest.mock('expo-application', () => ({ nativeApplicationVersion: '2.3.4' }));
jest.mock('expo-battery', () => ({ getBatteryLevelAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('./mocks/expoCrypto'));
jest.mock('expo-keep-awake', () => jest.requireActual('./mocks/expoKeepAwake'));

describe('device information', () => {
  it('has the version of the installed app', () => {
    expect(deviceInformation.appVersion).toBe('2.3.4');
  });

  it.each([
    [0, 0],
    [0.57, 57],
    [1, 100],
    [-1, null],
  ])('converts the battery level %s to %s', async (level, expectedPercent) => {
    getBatteryLevelAsync.mockResolvedValueOnce(level);

    expect(await deviceInformation.getBatteryPercent()).toBe(expectedPercent);
  });
});

describe('keep awake', () => {
  it('deactivates only the tag of the released activation', () => {
    const keepAwake = createKeepAwake({ reportError: jest.fn() });
    const releaseFirst = keepAwake.activate();
    keepAwake.activate();

    releaseFirst();

    const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
    expect(secondTag).not.toBe(firstTag);
    expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
  });
});

describe('hashing', () => {
  it('returns the lower-case hexadecimal SHA-256 digest', async () => {
    expect(await hashSha256('abc')).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });
});
