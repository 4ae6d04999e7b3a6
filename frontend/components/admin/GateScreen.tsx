import { useState } from 'react';

import { useAppContext } from '../../hooks/useAppContext';
import { usePairingStore } from '../../hooks/useStores';
import type { Pairing } from '../../types/pairing';
import { formatQuantity } from '../../utils/formatting';
import { listAdmittedTicketTypes } from '../../utils/pairingState';
import {
  BackHeader,
  Badge,
  Button,
  Group,
  ListGroup,
  navigateBack,
  Notice,
  RadioRow,
  Screen,
  StateMessage,
  Text,
  TicketTypeChips,
} from '../ui';

export function GateScreen({ pairing }: { pairing: Pairing }) {
  const { errorReporter } = useAppContext().dependencies;
  const selectGate = usePairingStore((state) => state.selectGate);
  const [gateId, setGateId] = useState(pairing.gateId);
  const [saveState, setSaveState] = useState<'idle' | 'saving' | 'failed'>('idle');
  const selectedGate = pairing.gates.find((gate) => gate.id === gateId);
  const ticketTypes = selectedGate ? listAdmittedTicketTypes(pairing, selectedGate) : [];
  const header = <BackHeader title="Gate & ticket types" />;

  async function saveGate(): Promise<void> {
    if (!selectedGate) return;
    setSaveState('saving');
    try {
      await selectGate(selectedGate.id);
      navigateBack();
    } catch (error) {
      errorReporter.reportError(error);
      setSaveState('failed');
    }
  }

  if (pairing.gates.length === 0) {
    return (
      <Screen header={header}>
        <StateMessage
          icon="enter-outline"
          tone="warning"
          title="No gates yet"
          message="Ask the organizer to add a gate. It appears here while this device is online."
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          {saveState === 'failed' && (
            <Notice
              tone="danger"
              icon="alert-circle-outline"
              title="Gate not saved"
              message="Free some space on this device, then try again."
            />
          )}
          <Button
            label="Save"
            isDisabled={!selectedGate}
            isBusy={saveState === 'saving'}
            onPress={saveGate}
          />
        </>
      }
    >
      <Group title="Gate">
        <ListGroup radioGroupLabel="Gate">
          {pairing.gates.map((gate) => (
            <RadioRow
              key={gate.id}
              title={gate.name}
              subtitle={formatQuantity(gate.ticketTypeIds.length, 'ticket type')}
              isSelected={gate.id === gateId}
              onSelect={() => setGateId(gate.id)}
              trailing={gate.id === pairing.gateId && <Badge label="Current" tone="accent" />}
            />
          ))}
        </ListGroup>
      </Group>
      {selectedGate && (
        <Group title={`${selectedGate.name} admits`}>
          {ticketTypes.length > 0 ? (
            <TicketTypeChips ticketTypes={ticketTypes} />
          ) : (
            <Text color="warning">No ticket types, so every ticket is refused here.</Text>
          )}
          <Text variant="caption" color="textMuted">
            Ticket types are set by the organizer.
          </Text>
        </Group>
      )}
    </Screen>
  );
}
