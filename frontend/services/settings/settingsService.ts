import { z } from 'zod';

import { DEFAULT_DISMISS_MS } from '../../constants/timing';
import type { ServiceDependencies } from '../../types/dependencies';
import type { Settings } from '../../types/settings';
import { readStoredDocument } from './storedDocument';

const SETTINGS_KEY = 'settings';

const settingsSchema: z.ZodType<Settings> = z.object({
  sound: z.boolean().default(true),
  vibration: z.boolean().default(true),
  dismissMs: z.number().positive().default(DEFAULT_DISMISS_MS),
  showHolder: z.boolean().default(true),
  cameraFacing: z.enum(['back', 'front']).default('back'),
  keyboardScanner: z.boolean().default(false),
});

export const DEFAULT_SETTINGS = settingsSchema.parse({});

export interface SettingsService {
  loadSettings(): Promise<Settings>;
  saveSettings(settings: Settings): Promise<void>;
}

export function createSettingsService(dependencies: ServiceDependencies): SettingsService {
  return {
    loadSettings: () => readStoredDocument(dependencies, SETTINGS_KEY, settingsSchema),
    saveSettings: (settings) =>
      dependencies.keyValueStorage.setItem(SETTINGS_KEY, JSON.stringify(settings)),
  };
}
