import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { defineTask } from 'expo-task-manager';

import { createServices } from '../../frontend/services/createServices';
import { createServiceDependencies } from '../../frontend/services/platform/dependencies';
import { network } from './mocks/expoFetchModule';

/** Replaces Node's network globals with those of a phone, and sets the app's default server. */
export function connectPhone(serverUrl) {
  const { Headers, Request, Response } = jest.requireActual('whatwg-fetch');
  const { AbortController, AbortSignal } = jest.requireActual(
    'abort-controller/dist/abort-controller',
  );
  const { fetch } = jest.requireActual('expo/fetch');
  Object.assign(globalThis, { fetch, Headers, Request, Response, AbortController, AbortSignal });

  Constants.expoConfig.extra = { serverUrl, allowsHttp: true };
  setNetworkAvailable(true);
}

/** Switches the network on or off, for current and future NetInfo listeners. */
export function setNetworkAvailable(isConnected) {
  const state = { type: isConnected ? 'cellular' : 'none', isConnected };
  network.isAvailable = isConnected;
  NetInfo.addEventListener.mock.calls.forEach(([listener]) => listener(state));
  NetInfo.addEventListener.mockImplementation((listener) => {
    listener(state);
    return () => {};
  });
}

/** Creates the services on the native adapters, then pairs them and downloads the tickets. */
export async function createPairedServices(serverUrl, event) {
  const services = createServices(createServiceDependencies());
  const { code } = await event.createDevice();
  await services.pairing.pairDevice({ serverUrl, code, label: 'North 1' });
  await services.sync.downloadTickets();
  return services;
}

/** Runs frontend/index.ts, as the system does when it starts the app's process. */
export function loadEntryPoint() {
  jest.requireActual('../../frontend/index');
}

/** Runs the task that the entry point defined, and resolves with its result. */
export function runBackgroundTask() {
  const [, executeTask] = defineTask.mock.lastCall;
  return executeTask();
}
