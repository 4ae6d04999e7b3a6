import { nativeApplicationVersion } from 'expo-application';
import { getBatteryLevelAsync } from 'expo-battery';

import type { DeviceInformation } from '../../types/dependencies';

export const deviceInformation: DeviceInformation = {
  appVersion: nativeApplicationVersion ?? 'unknown',
  async getBatteryPercent() {
    // The level is from 0 to 1, or -1 when the device does not report one.
    const level = await getBatteryLevelAsync();
    return level < 0 ? null : Math.round(level * 100);
  },
};
