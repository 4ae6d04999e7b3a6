import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ADMIN_IDLE_TIMEOUT_MS } from '../../../constants/timing';
import { useAppContext } from '../../../hooks/useAppContext';
import { useAdminStore, usePairingStore, useSyncStore } from '../../../hooks/useStores';
import { sizes, spacing } from '../../../theme';
import type { Pairing } from '../../../types/pairing';
import { formatDuration, formatQuantity } from '../../../utils/formatting';
import { findSelectedGate } from '../../../utils/pairingState';
import { Badge, Button, ListGroup, MenuRow, Notice, Screen, Text } from '../../ui';
import { AttendanceCard } from './AttendanceCard';
import { SyncNowRow } from './SyncNowRow';
import { UnpairSheet } from './UnpairSheet';

interface AdminMenuScreenProps {
  pairing: Pairing;
  startsWithUnpair: boolean;
}

function describeGate(pairing: Pairing): string {
  const gate = findSelectedGate(pairing);
  if (!gate) return 'No gate selected';
  return `${gate.name} · ${formatQuantity(gate.ticketTypeIds.length, 'type')}`;
}

export function AdminMenuScreen({ pairing, startsWithUnpair }: AdminMenuScreenProps) {
  const { appVersion } = useAppContext().dependencies.deviceInformation;
  const lockAdmin = useAdminStore((state) => state.lockAdmin);
  const isScanningClosed = usePairingStore((state) => state.isScanningClosed);
  const scanCount = useSyncStore((state) => state.scanCounts.totalCount);
  const [isUnpairing, setIsUnpairing] = useState(startsWithUnpair);
  return (
    <Screen
      header={
        <View style={styles.header}>
          <Text role="heading" variant="display" style={styles.title}>
            Admin
          </Text>
          <Button label="Lock" variant="secondary" icon="lock-closed" isSmall onPress={lockAdmin} />
        </View>
      }
      overlay={
        isUnpairing && <UnpairSheet pairing={pairing} onClose={() => setIsUnpairing(false)} />
      }
    >
      {isScanningClosed ? (
        <Notice
          tone="accent"
          icon="flag-outline"
          title="Event ended"
          message="Scanning is closed. Sync the remaining scans, then unpair."
        />
      ) : (
        <AttendanceCard eventName={pairing.event.name} />
      )}
      {pairing.isRevoked && (
        <ListGroup>
          <MenuRow
            icon="link-outline"
            title="Pair again"
            subtitle="Device unpaired, scans kept"
            trailing={<Badge label="Needed" tone="danger" />}
            onPress={() => router.navigate('/admin/pair-again')}
          />
        </ListGroup>
      )}
      {isScanningClosed ? (
        <ListGroup>
          <SyncNowRow pairing={pairing} />
        </ListGroup>
      ) : (
        <ListGroup>
          <MenuRow
            icon="enter-outline"
            title="Gate & ticket types"
            subtitle={describeGate(pairing)}
            onPress={() => router.navigate('/admin/gate')}
          />
          <MenuRow
            icon="search-outline"
            title="Manual lookup"
            subtitle="Find by name or code"
            onPress={() => router.navigate('/admin/lookup')}
          />
          <MenuRow
            icon="list-outline"
            title="Scan log"
            subtitle={`${formatQuantity(scanCount, 'scan')} on this device`}
            onPress={() => router.navigate('/admin/log')}
          />
          <SyncNowRow pairing={pairing} />
          <MenuRow
            icon="options-outline"
            title="Settings"
            subtitle="Sound, vibration, display"
            onPress={() => router.navigate('/admin/settings')}
          />
        </ListGroup>
      )}
      <ListGroup>
        <MenuRow
          icon="unlink-outline"
          title="Unpair"
          subtitle="Remove this event from the device"
          isDestructive
          trailing={null}
          onPress={() => setIsUnpairing(true)}
        />
      </ListGroup>
      <Text variant="caption" color="textMuted" isCentered style={styles.footer}>
        {`${pairing.deviceLabel} · version ${appVersion} · locks after ${formatDuration(ADMIN_IDLE_TIMEOUT_MS)}`}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: { flex: 1 },
  footer: { marginTop: 'auto' },
});
