import { DarkTheme, Stack, ThemeProvider } from 'expo-router';

import { ScanOverlayHost } from '../components/root/ScanOverlayHost';
import { KeyboardFocusContext } from '../components/ui';
import { usePairingStage } from '../hooks/usePairingStage';
import { useStackOptions } from '../hooks/useStackOptions';
import { useAdminStore, useSettingsStore } from '../hooks/useStores';

export { CrashScreen as ErrorBoundary } from '../components/root/CrashScreen';

export default function RootLayout() {
  const stage = usePairingStage();
  const isAdminUnlocked = useAdminStore((state) => state.isUnlocked);
  const hasKeyboardScanner = useSettingsStore((state) => state.settings.keyboardScanner);
  const stackOptions = useStackOptions();
  return (
    <ThemeProvider value={DarkTheme}>
      <KeyboardFocusContext value={!hasKeyboardScanner}>
        <ScanOverlayHost>
          <Stack screenOptions={stackOptions}>
            <Stack.Protected guard={stage === 'unpaired'}>
              <Stack.Screen name="pair" />
            </Stack.Protected>
            <Stack.Protected guard={stage === 'downloading'}>
              <Stack.Screen name="download" />
            </Stack.Protected>
            <Stack.Protected guard={stage === 'ready'}>
              <Stack.Screen name="index" />
              <Stack.Screen name="sync" />
              <Stack.Screen name="pin" />
              <Stack.Protected guard={isAdminUnlocked}>
                <Stack.Screen name="admin" />
              </Stack.Protected>
            </Stack.Protected>
          </Stack>
        </ScanOverlayHost>
      </KeyboardFocusContext>
    </ThemeProvider>
  );
}
