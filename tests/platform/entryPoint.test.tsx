import './mocks/installNativeMocks';

import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { CameraView } from 'expo-camera';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppRegistry } from 'react-native';

import { startTestServer } from '../support/server';
import { connectPhone, loadEntryPoint, runBackgroundTask, setNetworkAvailable } from './phone';

configure({ asyncUtilTimeout: 15_000 });

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

let server;
let device;

beforeAll(async () => {
  server = await startTestServer();
  const event = await server.organizer.createEvent();
  await event.putTickets([{ code: 'TICKET-000001' }]);
  device = await event.createDevice();
  connectPhone(server.url);
  loadEntryPoint();
});

afterAll(() => server.stop());

/** Renders the component that the entry point registered, and waits for its first screen. */
async function launchApp() {
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  const RootComponent = getRootComponent();
  hideAsync.mockClear();
  render(<RootComponent />);
  await waitFor(() => expect(hideAsync).toHaveBeenCalled());
}

async function pairThroughForm() {
  fireEvent.changeText(await screen.findByLabelText('Device code'), device.code);
  fireEvent.changeText(screen.getByLabelText('Device label'), 'North 1');
  fireEvent.press(screen.getByRole('button', { name: 'Pair device' }));
}

async function showCodeToCamera(code) {
  const cameraView = await waitFor(() => screen.UNSAFE_getByType(CameraView));
  await act(async () => cameraView.props.onBarcodeScanned({ type: 'qr', data: code }));
}

function getPlayCount() {
  return createAudioPlayer.mock.results.flatMap(({ value }) => value.play.mock.calls).length;
}

describe('entry point', () => {
  it('holds the splash screen until the app is ready', () => {
    expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
    expect(hideAsync).not.toHaveBeenCalled();
  });

  it('pairs, downloads, admits a ticket offline and uploads the scan on reconnect', async () => {
    await launchApp();
    await pairThroughForm();
    await screen.findByRole('button', { name: /0 scanned in, 0 pending, Online/ });
    expect(activateKeepAwakeAsync).toHaveBeenCalled();

    await act(async () => setNetworkAvailable(false));
    await showCodeToCamera('TICKET-000001');
    await screen.findByRole('button', { name: /1 scanned in, 1 pending, Offline/ });
    expect(screen.getByRole('button', { name: /^Last.*valid/i })).toBeVisible();
    expect(getPlayCount()).toBe(1);

    await act(async () => setNetworkAvailable(true));
    await screen.findByRole('button', { name: /1 scanned in, 0 pending/ });
    const storedScans = await act(() => server.query('SELECT raw_code, result FROM scan'));
    expect(storedScans).toEqual([{ raw_code: 'TICKET-000001', result: 'VALID' }]);
  });

  it('shares one SQLite connection between the screens and the background task', async () => {
    await launchApp();

    await act(runBackgroundTask);

    expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
  });
});
