import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '../../frontend/services/platform/secureStorage';

jest.mock('expo-secure-store', () => jest.requireActual('./mocks/expoSecureStore'));

describe('secure storage', () => {
  it('stores a value that is readable while locked and stays on this device', async () => {
    await secureStorage.setItem('token', 'secret');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', {
      keychainAccessible: 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY',
    });
  });

  it('returns a stored value', async () => {
    await secureStorage.setItem('token', 'secret');

    expect(await secureStorage.getItem('token')).toBe('secret');
  });

  it('returns null for a removed value', async () => {
    await secureStorage.setItem('token', 'secret');

    await secureStorage.removeItem('token');

    expect(await secureStorage.getItem('token')).toBeNull();
  });

  it('rejects on a read error instead of returning null', async () => {
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));

    await expect(secureStorage.getItem('token')).rejects.toThrow('User interaction is not allowed');
  });
});
