import { runInThisContext } from 'node:vm';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

// Jest has no require.context, so Expo Router's own implementation lists the route files.
jest.mock('../../frontend/routes', () => ({
  routeContext: jest
    .requireActual('expo-router/build/testing-library/context-stubs')
    .requireContext(`${__dirname}/../../frontend/app`),
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The app manifest, which holds the link scheme, does not exist under Jest.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
  createURL: (path: string) => `gateline://${path}`,
}));

// jest-expo installs a fetch that sends nothing, and stream classes that Node's fetch rejects.
const NETWORK_GLOBAL_NAMES = [
  'fetch',
  'Headers',
  'Request',
  'Response',
  'ReadableStream',
  'TransformStream',
  'WritableStream',
];
const nodeGlobals = runInThisContext('globalThis');

for (const name of NETWORK_GLOBAL_NAMES) {
  Object.defineProperty(globalThis, name, {
    value: nodeGlobals[name],
    configurable: true,
    writable: true,
  });
}
