import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/createServices';
import { DEFAULT_SETTINGS } from '../services/settings/settingsService';
import type { Dependencies } from '../types/dependencies';
import type { Settings } from '../types/settings';

export interface SettingsState {
  settings: Settings;
  /** The latest change is in effect but was not stored, so a restart will undo it. */
  hasSaveFailed: boolean;
  loadSettings(): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsStore(
  services: Services,
  { errorReporter }: Dependencies,
): StoreApi<SettingsState> {
  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,
    hasSaveFailed: false,

    async loadSettings() {
      set({ settings: await services.settings.loadSettings() });
    },

    async updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      try {
        await services.settings.saveSettings(settings);
        set({ hasSaveFailed: false });
      } catch (error) {
        errorReporter.reportError(error);
        set({ hasSaveFailed: true });
      }
    },
  }));
}
