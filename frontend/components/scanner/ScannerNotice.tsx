import { useSyncStore } from '../../hooks/useStores';
import type { Pairing } from '../../types/pairing';
import { SYNC_FAILURE_NOTICES } from '../sync/syncNotices';
import { Chevron, Touchable } from '../ui';
import { CameraNotice } from './CameraNotice';
import { openPinEntry } from './navigation';

/** The most urgent problem that does not stop scanning. */
export function ScannerNotice({ pairing }: { pairing: Pairing }) {
  // The local count is read after each page is stored, so at first it lags behind the server's.
  const hasTickets = useSyncStore((state) =>
    Boolean(state.ticketCount || pairing.serverTicketCount),
  );
  const isStorageFull = useSyncStore((state) => state.status.downloadFailure === 'storage_full');

  if (pairing.isRevoked) {
    const message = 'Scans stay on this device. A supervisor must pair it again.';
    return (
      <Touchable
        label={`${SYNC_FAILURE_NOTICES.revoked.title}. ${message}`}
        onPress={() => openPinEntry('pair-again')}
      >
        <CameraNotice {...SYNC_FAILURE_NOTICES.revoked} message={message} trailing={<Chevron />} />
      </Touchable>
    );
  }
  if (isStorageFull) {
    return (
      <CameraNotice
        {...SYNC_FAILURE_NOTICES.storage_full}
        message="The ticket list cannot update. Free some space on this device."
      />
    );
  }
  if (hasTickets) return null;
  return (
    <CameraNotice
      tone="warning"
      icon="ticket-outline"
      title="This event has no tickets yet"
      message="Stay online. They arrive as soon as the organizer adds them."
    />
  );
}
