import { screen } from '@testing-library/react-native';

import type { RenderedApp } from './renderApp';
import { setUpScreenScenarios } from './screenScenario';

export const WRONG_PIN = '0000';

export const queryHeading = (name: string | RegExp) => screen.queryByRole('heading', { name });

export const queryScanner = () => screen.queryByRole('button', { name: 'Supervisor menu' });

/**
 * Call inside `describe` when tests end on a FlatList. The automatic cleanup yields to the event
 * loop first, which lets the list's batching timer update state outside `act`.
 */
export function unmountAfterEach() {
  afterEach(() => screen.unmount());
}

export async function enterPin(app: RenderedApp, pin: string) {
  for (const digit of pin) await app.pressButton(digit);
}

/** Goes from the scanner to the Admin menu. */
export async function openAdminMenu(app: RenderedApp, pin: string) {
  await app.pressButton('Supervisor menu');
  await enterPin(app, pin);
}

/** Scans each code with the camera, and waits until its result and its debounce have ended. */
export async function scanCodes(app: RenderedApp, codes: string[]) {
  for (const code of codes) {
    await app.showCode(code);
    await app.advanceTime(5000);
  }
}

/** Extends the screen scenarios with functions that end behind the PIN. */
export function setUpAdminScenarios() {
  const scenarios = setUpScreenScenarios();
  type Options = Parameters<typeof scenarios.renderScanner>[0] & {
    /** Read by the camera before the PIN is entered. */
    scannedCodes?: string[];
    isOnline?: boolean;
  };

  /** The app on the Admin menu, offline unless `isOnline` is set. */
  async function renderAdminMenu({ scannedCodes = [], isOnline, ...options }: Options = {}) {
    const renderScanner = isOnline ? scenarios.renderScanner : scenarios.renderOfflineScanner;
    const scenario = await renderScanner(options);
    await scanCodes(scenario.app, scannedCodes);
    await openAdminMenu(scenario.app, scenario.event.pin);
    return scenario;
  }

  async function renderAdminScreen(menuItem: string | RegExp, options?: Options) {
    const scenario = await renderAdminMenu(options);
    await scenario.app.pressButton(menuItem);
    return scenario;
  }

  return { ...scenarios, renderAdminMenu, renderAdminScreen };
}
