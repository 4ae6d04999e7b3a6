import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { useSyncStore } from '../../hooks/useStores';
import { sizes, spacing } from '../../theme';
import type { Pairing } from '../../types/pairing';
import { formatTimeRange } from '../../utils/formatting';
import { BrandMark, Screen, Text } from '../ui';
import { DownloadActions } from './DownloadActions';
import { DownloadProgress } from './DownloadProgress';

export function DownloadScreen({ pairing }: { pairing: Pairing }) {
  const downloadFailure = useSyncStore((state) => state.status.downloadFailure);
  const isCompact = useIsCompact();
  const { event, isRevoked, lastFullSyncAt } = pairing;
  const latestFailure = isRevoked ? 'revoked' : downloadFailure;
  const failure = lastFullSyncAt ? null : latestFailure;
  return (
    <Screen>
      <View style={[styles.summary, isCompact && styles.compactSummary]}>
        <View style={styles.event}>
          {!(isCompact && failure) && (
            <View style={styles.mark}>
              <BrandMark size={sizes.brandMark} />
            </View>
          )}
          <Text role="heading" variant={isCompact ? 'heading' : 'headline'} isCentered>
            {event.name}
          </Text>
          <Text color="textSecondary" isCentered>
            {formatTimeRange(event.startsAt, event.endsAt)}
          </Text>
        </View>
        <DownloadProgress pairing={pairing} isStopped={failure !== null} />
      </View>
      <View style={styles.actions}>
        <DownloadActions pairing={pairing} failure={failure} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxl + spacing.sm },
  compactSummary: { gap: spacing.lg },
  event: { gap: spacing.sm },
  mark: { alignItems: 'center', marginBottom: spacing.lg },
  actions: { gap: spacing.md },
});
