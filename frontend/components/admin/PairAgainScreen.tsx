import { useAdminStore, usePairingStore, useSyncStore } from '../../hooks/useStores';
import type { Pairing } from '../../types/pairing';
import { formatQuantity } from '../../utils/formatting';
import { PairingForm } from '../pairing/PairingForm';
import { BackHeader, Notice, Text } from '../ui';

/** The admin layout removes this screen as soon as the pairing is valid again. */
export function PairAgainScreen({ pairing }: { pairing: Pairing }) {
  const renewPairing = usePairingStore((state) => state.renewPairing);
  const recordInteraction = useAdminStore((state) => state.recordInteraction);
  const unsyncedCount = useSyncStore((state) => state.scanCounts.unsyncedCount);
  return (
    <PairingForm
      header={<BackHeader title="Pair again" />}
      fixedServerUrl={pairing.serverUrl}
      initialLabel={pairing.deviceLabel}
      onEdit={recordInteraction}
      onSubmit={({ code, label }) => renewPairing({ code, label })}
    >
      <Text color="textSecondary">
        {`Ask the organizer for a device code for ${pairing.event.name}.`}
      </Text>
      {unsyncedCount > 0 && (
        <Notice
          tone="accent"
          icon="cloud-upload-outline"
          title={`${formatQuantity(unsyncedCount, 'scan')} will upload after pairing`}
        />
      )}
    </PairingForm>
  );
}
