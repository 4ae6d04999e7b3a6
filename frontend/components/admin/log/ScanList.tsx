import { isSameDay } from 'date-fns/isSameDay';
import { subDays } from 'date-fns/subDays';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { useNow } from '../../../hooks/useNow';
import { useScanLog } from '../../../hooks/useScanLog';
import { resultStyles, spacing } from '../../../theme';
import type { ScanResult } from '../../../types/api';
import type { Pairing } from '../../../types/pairing';
import type { StoredScan } from '../../../types/scans';
import { formatDay } from '../../../utils/formatting';
import { parseTimestamp } from '../../../utils/timestamps';
import { GroupHeading, StateMessage } from '../../ui';
import { ListCell } from '../ListCell';
import { QueryStatus } from '../QueryStatus';
import { ScanRow } from './ScanRow';

function formatDayHeading(timeMs: number, nowMs: number): string {
  if (isSameDay(timeMs, nowMs)) return 'Today';
  return isSameDay(timeMs, subDays(nowMs, 1)) ? 'Yesterday' : formatDay(timeMs);
}

function EmptyLog({ result }: { result?: ScanResult }) {
  return (
    <StateMessage
      icon={result ? resultStyles[result].icon : 'list-outline'}
      tone={result ? resultStyles[result].tone : 'accent'}
      title={result ? 'No scans with this result' : 'No scans yet'}
      message={
        result
          ? 'Choose All to see every scan.'
          : 'Every scan and bypass on this device is listed here.'
      }
    />
  );
}

export function ScanList({ result, pairing }: { result?: ScanResult; pairing: Pairing }) {
  const log = useScanLog(result);
  const nowMs = useNow();
  const scans = log.data?.scans ?? [];

  function renderScan({ item: scan, index }: ListRenderItemInfo<StoredScan>) {
    const timeMs = parseTimestamp(scan.scannedAt);
    const isOnSameDay = (otherScan: StoredScan | undefined): boolean =>
      otherScan !== undefined && isSameDay(parseTimestamp(otherScan.scannedAt), timeMs);
    const isFirstOfDay = !isOnSameDay(scans[index - 1]);
    return (
      <>
        {isFirstOfDay && (
          <View style={[styles.heading, index > 0 && styles.laterHeading]}>
            <GroupHeading title={formatDayHeading(timeMs, nowMs)} />
          </View>
        )}
        <ListCell isFirst={isFirstOfDay} isLast={!isOnSameDay(scans[index + 1])}>
          <ScanRow scan={scan} pairing={pairing} />
        </ListCell>
      </>
    );
  }

  return (
    <FlatList
      // Another filter starts at the top of the list.
      key={result}
      testID="scan-list"
      data={scans}
      renderItem={renderScan}
      onEndReached={log.loadMore}
      ListEmptyComponent={
        log.data ? <EmptyLog result={result} /> : <QueryStatus query={log} subject="the scan log" />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
  heading: { paddingBottom: spacing.sm },
  laterHeading: { paddingTop: spacing.xl },
});
