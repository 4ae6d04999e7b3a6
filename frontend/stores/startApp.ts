import type { Services } from '../services/createServices';
import { DEFAULT_SETTINGS } from '../services/settings/settingsService';
import type { Dependencies, Unsubscribe } from '../types/dependencies';
import type { Pairing } from '../types/pairing';
import type { SyncStatus } from '../types/sync';
import type { Stores } from './createStores';

function subscribeStores(
  stores: Stores,
  { events, pin }: Services,
  { appLifecycle, errorReporter }: Dependencies,
): Unsubscribe {
  function reloadCounts(): void {
    stores.sync.getState().loadCounts().catch(errorReporter.reportError);
  }

  function handleStatusChange(status: SyncStatus): void {
    stores.sync.setState({ status });
  }

  function handlePairingChange(pairing: Pairing | null): void {
    stores.pairing.getState().setPairing(pairing);
    if (pairing) return;
    stores.admin.getState().lockAdmin();
    stores.scanner.getState().resetScanner();
    void stores.settings.getState().updateSettings(DEFAULT_SETTINGS);
    void pin.resetAttempts();
    reloadCounts();
  }

  const countEvents = ['scanRecorded', 'scansUpdated', 'ticketsReceived'] as const;
  countEvents.forEach((name) => events.on(name, reloadCounts));
  events.on('syncStatusChanged', handleStatusChange);
  events.on('pairingChanged', handlePairingChange);
  const stopLifecycle = appLifecycle.subscribe((isForeground) => {
    if (isForeground) stores.pairing.getState().checkCloseTime();
    else stores.admin.getState().lockAdmin();
  });

  return () => {
    countEvents.forEach((name) => events.off(name, reloadCounts));
    events.off('syncStatusChanged', handleStatusChange);
    events.off('pairingChanged', handlePairingChange);
    stopLifecycle();
    stores.pairing.getState().cancelCloseTimeCheck();
    stores.admin.getState().lockAdmin();
    stores.scanner.getState().dismissOverlay();
  };
}

/**
 * Loads the stored state into `stores`, keeps them current and starts sync. Resolves with the
 * function that stops all of it. After a rejection it can be called again.
 */
export async function startApp(
  stores: Stores,
  services: Services,
  dependencies: Dependencies,
): Promise<Unsubscribe> {
  const unsubscribeStores = subscribeStores(stores, services, dependencies);
  try {
    await Promise.all([
      stores.settings.getState().loadSettings(),
      stores.admin.getState().loadPinAttempts(),
      stores.sync.getState().loadCounts(),
      services.pairing.loadPairing().then(stores.pairing.getState().setPairing),
    ]);
    const stopSync = await services.sync.startSync();
    return () => {
      stopSync();
      unsubscribeStores();
    };
  } catch (error) {
    unsubscribeStores();
    throw error;
  }
}
