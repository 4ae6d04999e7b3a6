// Import this first. It mocks every native module that the entry point uses, and no other module.
import * as expoFetchModule from './expoFetchModule';
import { deleteDatabases } from './expoSqlite';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-application', () => ({ nativeApplicationVersion: '1.0.0' }));
jest.mock('expo-audio', () => jest.requireActual('./expoAudio'));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'Success', Failed: 'Failed' },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-battery', () => ({ getBatteryLevelAsync: async () => 0.8 }));
jest.mock('expo-camera', () => jest.requireActual('./expoCamera'));
jest.mock('expo-constants', () => ({ expoConfig: { scheme: 'gateline', extra: {} } }));
jest.mock('expo-crypto', () => jest.requireActual('./expoCrypto'));
jest.mock('expo-keep-awake', () => jest.requireActual('./expoKeepAwake'));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `gateline://${path}`,
}));
jest.mock('expo-secure-store', () => jest.requireActual('./expoSecureStore'));
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(async () => true),
  hideAsync: jest.fn(async () => {}),
}));
jest.mock('expo-sqlite', () => jest.requireActual('./expoSqlite'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

globalThis.expo.modules.ExpoFetchModule = expoFetchModule;

afterAll(deleteDatabases);
