import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { HOUR_MS, MINUTE_MS } from '../../frontend/constants/timing';
import type { CameraPermission } from '../../frontend/types/dependencies';
import type { ControlStore, DatabaseState, PreviewControls } from './controls';
import { PanelSection, SelectField, SwitchField } from './fields';
import { MemoryServerSection } from './MemoryServerSection';
import { PairingSection } from './PairingSection';
import { TicketSection } from './TicketSection';
import { useDemoSummary } from './useDemoSummary';

const PRESENTATION_DURATION_MS = 1000;

const PERMISSION_OPTIONS: { label: string; value: CameraPermission }[] = [
  { label: 'Granted', value: 'granted' },
  { label: 'Not asked yet', value: 'undetermined' },
  { label: 'Denied', value: 'denied' },
];

const DATABASE_OPTIONS: { label: string; value: DatabaseState }[] = [
  { label: 'Working', value: 'working' },
  { label: 'Failing', value: 'failing' },
  { label: 'Blocked', value: 'blocked' },
];

const CLOCK_OPTIONS = [
  { label: 'Correct', value: 0 },
  { label: '10 minutes fast', value: 10 * MINUTE_MS },
  { label: '10 minutes slow', value: -10 * MINUTE_MS },
  { label: '2 days fast', value: 48 * HOUR_MS },
];

interface ControlPanelProps {
  store: ControlStore;
  onRestart(): void;
}

export function ControlPanel({ store, onRestart }: ControlPanelProps): ReactElement {
  const controls = useStore(store);
  const demo = useDemoSummary();

  useEffect(() => {
    if (controls.presentedCode === null) return;
    const timer = setTimeout(
      () => store.setState({ presentedCode: null }),
      PRESENTATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [store, controls.presentedCode]);

  function bindControl<Name extends keyof PreviewControls>(name: Name) {
    return {
      value: controls[name],
      onChange: (value: PreviewControls[Name]) => store.setState({ [name]: value }),
    };
  }

  // A phone changes the permission in its system settings, so the app re-reads it on its return.
  function changePermission(cameraPermission: CameraPermission): void {
    store.setState({ isForeground: false });
    store.setState({ cameraPermission, isForeground: true });
  }

  const presentCode = (presentedCode: string) => store.setState({ presentedCode });

  return (
    <>
      <h1>Gateline dev panel</h1>
      {demo && <PairingSection demo={demo} onPresent={presentCode} />}
      <TicketSection demo={demo} onPresent={presentCode} />
      <PanelSection title="Phone">
        <SwitchField label="Network" {...bindControl('hasNetwork')} />
        <SwitchField label="App in foreground" {...bindControl('isForeground')} />
        <SwitchField label="Storage full" {...bindControl('isStorageFull')} />
        <SelectField
          label="Database"
          options={DATABASE_OPTIONS}
          {...bindControl('databaseState')}
        />
        <SelectField label="Clock" options={CLOCK_OPTIONS} {...bindControl('clockOffsetMs')} />
        <button onClick={onRestart}>Restart app</button>
      </PanelSection>
      <PanelSection title="Camera">
        <SwitchField label="Use webcam" {...bindControl('usesWebcam')} />
        <SwitchField label="Fails to start" {...bindControl('isCameraBroken')} />
        <SwitchField label="Crashes the screen" {...bindControl('hasRenderError')} />
        <SelectField
          label="Permission"
          options={PERMISSION_OPTIONS}
          value={controls.cameraPermission}
          onChange={changePermission}
        />
      </PanelSection>
      {demo?.faultsUrl && <MemoryServerSection faultsUrl={demo.faultsUrl} />}
    </>
  );
}
