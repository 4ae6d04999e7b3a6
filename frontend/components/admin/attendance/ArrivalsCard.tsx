import maxBy from 'lodash/maxBy';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../../hooks/useNow';
import { spacing } from '../../../theme';
import type { Pairing } from '../../../types/pairing';
import type { Attendance } from '../../../types/tickets';
import { buildArrivalHistogram } from '../../../utils/arrivalHistogram';
import { formatDuration, formatQuantity, formatRecentTime } from '../../../utils/formatting';
import { Card, Text } from '../../ui';
import { ArrivalsChart } from './ArrivalsChart';

interface ArrivalsCardProps {
  arrivalsByMinute: Attendance['arrivalsByMinute'];
  pairing: Pairing;
}

export function ArrivalsCard({ arrivalsByMinute, pairing }: ArrivalsCardProps) {
  const nowMs = useNow();
  // Arrivals carry the time of the device that scanned them, so the later clock sets the limit.
  const latestNowMs = nowMs + Math.max(0, pairing.serverOffsetMs);
  const { buckets, bucketDurationMs, outlierCount } = buildArrivalHistogram(
    arrivalsByMinute,
    pairing.event,
    latestNowMs,
  );
  const peak = maxBy(buckets, 'arrivalCount');
  const outlierNote = outlierCount > 0 && (
    <Text variant="caption" color="textMuted">
      {`Not shown: ${formatQuantity(outlierCount, 'arrival')} with a time outside the event.`}
    </Text>
  );

  if (!peak) {
    return (
      <Card>
        <Text color="textSecondary">The chart starts with the first arrival at the event.</Text>
        {outlierNote}
      </Card>
    );
  }
  const formatTime = (timeMs: number): string => formatRecentTime(timeMs, nowMs);
  const startMs = buckets[0]?.startMs ?? peak.startMs;
  const spanMs = buckets.length * bucketDurationMs;
  const peakTitle = `Busiest at ${formatTime(peak.startMs)}`;
  const peakRate = `${formatQuantity(peak.arrivalCount, 'arrival')} in ${formatDuration(bucketDurationMs)}`;
  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={`Chart of arrivals from ${formatTime(startMs)} to ${formatTime(startMs + spanMs)}. ${peakTitle}, ${peakRate}.`}
        style={styles.figure}
      >
        <View style={styles.caption}>
          <Text variant="bodyStrong">{peakTitle}</Text>
          <Text variant="caption" color="textMuted">
            {peakRate}
          </Text>
        </View>
        <ArrivalsChart
          values={buckets.map((bucket) => bucket.arrivalCount)}
          timeLabels={[startMs, startMs + spanMs / 2, startMs + spanMs].map(formatTime)}
        />
      </View>
      {outlierNote}
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { gap: spacing.lg },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
