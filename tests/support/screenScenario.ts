import type { Settings } from '../../frontend/types/settings';
import { renderApp } from './renderApp';
import { setUpScenarios } from './scenario';
import type { TicketInput } from './serverOrganizer';
import { createTestDevice } from './testDevice';

interface ScannerOptions {
  tickets?: TicketInput[];
  settings?: Partial<Settings>;
  gateId?: null;
}

/** Starts one real server for the calling test file, and returns functions that arrange screens. */
export function setUpScreenScenarios() {
  const { getServer, createEvent } = setUpScenarios();
  const createDevice = () => createTestDevice(getServer().url);

  /** A paired device whose app is not running yet. */
  async function createPairedDevice({ tickets, gateId }: ScannerOptions = {}) {
    const event = await createEvent(tickets);
    const device = createDevice();
    const { id: deviceId } = await device.pairWith(event, { gateId });
    return { event, device, deviceId };
  }

  /** The app on the scanner, online. */
  async function renderScanner(options: ScannerOptions = {}) {
    const scenario = await createPairedDevice(options);
    return { ...scenario, app: await renderApp(scenario.device, options.settings) };
  }

  async function renderOfflineScanner(options: ScannerOptions = {}) {
    const scenario = await createPairedDevice(options);
    await scenario.device.setNetwork(false);
    return { ...scenario, app: await renderApp(scenario.device, options.settings) };
  }

  return {
    getServer,
    createEvent,
    createDevice,
    createPairedDevice,
    renderScanner,
    renderOfflineScanner,
  };
}
