import { usePairingStore } from '../../hooks/useStores';
import type { Pairing } from '../../types/pairing';
import { findSelectedGate } from '../../utils/pairingState';
import { Button, StateMessage } from '../ui';
import { EventEnded } from './EventEnded';
import { GateScanner } from './GateScanner';
import { openPinEntry } from './navigation';
import { ScannerLayout } from './ScannerLayout';

export function ScannerScreen({ pairing }: { pairing: Pairing }) {
  const isScanningClosed = usePairingStore((state) => state.isScanningClosed);
  if (!isScanningClosed && findSelectedGate(pairing)) return <GateScanner pairing={pairing} />;
  return (
    <ScannerLayout pairing={pairing}>
      {isScanningClosed ? (
        <EventEnded />
      ) : (
        <StateMessage
          icon="enter-outline"
          tone="warning"
          title="Supervisor must select a gate"
          message="The gate decides which ticket types this device admits."
        >
          <Button
            label="Select a gate"
            icon="lock-closed-outline"
            onPress={() => openPinEntry('gate')}
          />
        </StateMessage>
      )}
    </ScannerLayout>
  );
}
