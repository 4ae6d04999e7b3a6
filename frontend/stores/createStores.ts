import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/createServices';
import type { Dependencies } from '../types/dependencies';
import { type AdminState, createAdminStore } from './adminStore';
import { createPairingStore, type PairingState } from './pairingStore';
import { createScannerStore, type ScannerState } from './scannerStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createSyncStore, type SyncState } from './syncStore';

export interface Stores {
  pairing: StoreApi<PairingState>;
  sync: StoreApi<SyncState>;
  scanner: StoreApi<ScannerState>;
  settings: StoreApi<SettingsState>;
  admin: StoreApi<AdminState>;
}

export function createStores(services: Services, dependencies: Dependencies): Stores {
  const settings = createSettingsStore(services, dependencies);
  const pairing = createPairingStore(services, dependencies);
  return {
    pairing,
    sync: createSyncStore(services, dependencies),
    scanner: createScannerStore(services, dependencies, { settings, pairing }),
    settings,
    admin: createAdminStore(services, dependencies),
  };
}
