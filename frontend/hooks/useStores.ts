import { useStore } from 'zustand';

import type { AdminState } from '../stores/adminStore';
import type { PairingState } from '../stores/pairingStore';
import type { ScannerState } from '../stores/scannerStore';
import type { SettingsState } from '../stores/settingsStore';
import type { SyncState } from '../stores/syncStore';
import { useAppContext } from './useAppContext';

export function usePairingStore<Value>(selector: (state: PairingState) => Value): Value {
  return useStore(useAppContext().stores.pairing, selector);
}

export function useSyncStore<Value>(selector: (state: SyncState) => Value): Value {
  return useStore(useAppContext().stores.sync, selector);
}

export function useScannerStore<Value>(selector: (state: ScannerState) => Value): Value {
  return useStore(useAppContext().stores.scanner, selector);
}

export function useSettingsStore<Value>(selector: (state: SettingsState) => Value): Value {
  return useStore(useAppContext().stores.settings, selector);
}

export function useAdminStore<Value>(selector: (state: AdminState) => Value): Value {
  return useStore(useAppContext().stores.admin, selector);
}
