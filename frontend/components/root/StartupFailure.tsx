import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FailureScreen } from './FailureScreen';

interface StartupFailureProps {
  isStorageFull: boolean;
  onRetry(): void;
}

/** Shown in place of the router, so it provides its own safe area. */
export function StartupFailure({ isStorageFull, onRetry }: StartupFailureProps) {
  return (
    <SafeAreaProvider>
      <FailureScreen
        title={isStorageFull ? 'Storage is full' : 'Gateline could not start'}
        message={
          isStorageFull
            ? 'Free some space on this device, then try again. Earlier scans are safe.'
            : 'The data on this device did not open. Nothing was deleted. Try again, or restart the device.'
        }
        onRetry={onRetry}
      />
    </SafeAreaProvider>
  );
}
