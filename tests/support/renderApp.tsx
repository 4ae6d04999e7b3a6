import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { BackHandler, Linking, Platform } from 'react-native';

import { GatelineApp } from '../../frontend/GatelineApp';
import type { Settings } from '../../frontend/types/settings';
import type { TestDevice } from './testDevice';

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/** Returns the set of callbacks that are subscribed to `emitter` at any moment. */
function captureListeners(emitter: typeof BackHandler | typeof Linking) {
  const listeners = new Set<(event?: unknown) => unknown>();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_name, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

/** Starts the whole app on `device`. Each action resolves once the app has finished reacting. */
export async function renderApp(device: TestDevice, settings: Partial<Settings> = {}) {
  const backListeners = captureListeners(BackHandler);
  const linkListeners = captureListeners(Linking);

  async function runAction(action: () => unknown = () => {}) {
    await act(async () => {
      await action();
      await device.network.waitUntilIdle();
    });
    // Effects run at the end of `act`, and may start more asynchronous work.
    await act(device.network.waitUntilIdle);
  }

  function readCode(rawCode: string) {
    const { previewProps } = device.camera.state;
    if (!previewProps) throw new Error(`The camera is not mounted, so it cannot read ${rawCode}`);
    previewProps.onRead(rawCode);
  }

  function pressBack() {
    // Android calls the newest listener first, and stops at the one that returns true.
    [...backListeners].reverse().some((listener) => listener());
  }

  const storedSettings = await device.services.settings.loadSettings();
  await device.services.settings.saveSettings({ ...storedSettings, ...settings });
  render(<GatelineApp dependencies={device.dependencies} services={device.services} />);
  await runAction();

  return {
    runAction,
    pressButton: (name: string | RegExp, role = 'button') =>
      runAction(() => fireEvent.press(screen.getByRole(role, { name }))),
    typeText: (label: string, text: string) =>
      runAction(() => fireEvent.changeText(screen.getByLabelText(label), text)),
    /** Shows `rawCode` to the camera for one frame. */
    showCode: (rawCode: string) => runAction(() => readCode(rawCode)),
    advanceTime: (durationMs: number) => runAction(() => device.clock.advanceTime(durationMs)),
    setNetwork: (hasNetwork: boolean) => runAction(() => device.setNetwork(hasNetwork)),
    setForeground: (isForeground: boolean) =>
      runAction(() => device.appLifecycle.setValue(isForeground)),
    openLink: (url: string) => runAction(() => linkListeners.forEach((notify) => notify({ url }))),
    /** Presses Android's Back. */
    pressBack: () => runAction(pressBack),
  };
}

/** Ends the app's process and starts it again on the same storage. */
export async function restartApp(device: TestDevice) {
  screen.unmount();
  await device.killApp();
  return renderApp(device);
}

/** Starts the app as a tap on `url` does while the app is not running. */
export function launchAppFromLink(device: TestDevice, url: string) {
  // Expo Router asks expo-linking on iOS, and React Native on Android.
  const mock = Platform.OS === 'ios' ? getLinkingURL : Linking.getInitialURL;
  jest.mocked(mock).mockReturnValueOnce(url);
  return renderApp(device);
}
