import { Stack } from 'expo-router';

import { AutoLock } from '../../components/admin/AutoLock';
import { BypassTicketProvider } from '../../components/admin/bypass/BypassTicketContext';
import { useStackOptions } from '../../hooks/useStackOptions';
import { usePairingStore } from '../../hooks/useStores';

/** The root layout mounts this group only while the PIN has unlocked it. */
export default function AdminLayout() {
  const isScanningClosed = usePairingStore((state) => state.isScanningClosed);
  const isRevoked = usePairingStore((state) => state.pairing?.isRevoked ?? false);
  const stackOptions = useStackOptions();
  return (
    <AutoLock>
      <BypassTicketProvider>
        <Stack screenOptions={stackOptions}>
          <Stack.Screen name="index" />
          <Stack.Protected guard={!isScanningClosed}>
            <Stack.Screen name="attendance" />
            <Stack.Screen name="gate" />
            <Stack.Screen name="lookup" />
            <Stack.Screen name="bypass" />
            <Stack.Screen name="log" />
            <Stack.Screen name="settings" />
          </Stack.Protected>
          <Stack.Protected guard={isRevoked}>
            <Stack.Screen name="pair-again" />
          </Stack.Protected>
        </Stack>
      </BypassTicketProvider>
    </AutoLock>
  );
}
