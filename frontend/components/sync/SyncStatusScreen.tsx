import upperFirst from 'lodash/upperFirst';

import { useNow } from '../../hooks/useNow';
import { useSyncStore } from '../../hooks/useStores';
import type { Pairing } from '../../types/pairing';
import { formatAge, formatCount, formatRecentTime } from '../../utils/formatting';
import { getTicketListUpdateTime } from '../../utils/ticketDisplay';
import { openPinEntry } from '../scanner/navigation';
import { BackHeader, Button, Group, ListGroup, Notice, Screen, ValueRow } from '../ui';
import { describeSyncStatus } from './syncNotices';

export function SyncStatusScreen({ pairing }: { pairing: Pairing }) {
  const status = useSyncStore((state) => state.status);
  const counts = useSyncStore((state) => state.scanCounts);
  const ticketCount = useSyncStore((state) => state.ticketCount);
  const nowMs = useNow();
  const { isRevoked, lastUploadAt } = pairing;
  const updatedAt = getTicketListUpdateTime(pairing);
  return (
    <Screen
      header={<BackHeader title="Sync status" />}
      footer={
        isRevoked && (
          <Button
            label="Pair again"
            icon="lock-closed-outline"
            onPress={() => openPinEntry('pair-again')}
          />
        )
      }
    >
      <Notice {...describeSyncStatus(status, counts, isRevoked)} />
      <Group title="Scans">
        <ListGroup>
          <ValueRow title="Waiting to upload" value={formatCount(counts.pendingCount)} />
          <ValueRow
            title="Failed"
            value={formatCount(counts.failedCount)}
            valueColor={counts.failedCount > 0 ? 'danger' : undefined}
          />
          <ValueRow title="Uploaded" value={formatCount(counts.syncedCount)} />
          <ValueRow
            title="Last upload"
            value={lastUploadAt ? formatRecentTime(lastUploadAt, nowMs) : 'None yet'}
          />
        </ListGroup>
      </Group>
      <Group title="Ticket list">
        <ListGroup>
          <ValueRow title="On this device" value={formatCount(ticketCount)} />
          {updatedAt && (
            <ValueRow title="Last updated" value={upperFirst(formatAge(updatedAt, nowMs))} />
          )}
          <ValueRow title="Live updates" value={status.isStreamConnected ? 'On' : 'Paused'} />
        </ListGroup>
      </Group>
    </Screen>
  );
}
