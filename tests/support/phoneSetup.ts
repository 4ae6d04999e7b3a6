import { runInThisContext } from 'node:vm';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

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
