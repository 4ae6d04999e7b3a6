import { router } from 'expo-router';

import { Button, Notice } from '../ui';

/** Replaces the buttons that record a scan while the device has no gate. */
export function GateRequired() {
  return (
    <>
      <Notice tone="warning" icon="enter-outline" title="Admit and Bypass need a gate" />
      <Button label="Select a gate" onPress={() => router.navigate('/admin/gate')} />
    </>
  );
}
