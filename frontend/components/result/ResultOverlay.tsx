import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppContext } from '../../hooks/useAppContext';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useSettingsStore } from '../../hooks/useStores';
import { columnStyle, radii, resultStyles, spacing } from '../../theme';
import type { Pairing } from '../../types/pairing';
import type { ScanOutcome } from '../../types/scans';
import { formatRecentTime } from '../../utils/formatting';
import { Text, Touchable } from '../ui';
import { describeOutcome } from './describeOutcome';
import { ResultDetails } from './ResultDetails';
import { ResultHeadline } from './ResultHeadline';

interface ResultOverlayProps {
  outcome: ScanOutcome;
  pairing: Pairing;
  /** The result was reopened from the scanner, and must not be mistaken for a new one. */
  isReview: boolean;
  onDismiss(): void;
}

export function ResultOverlay({ outcome, pairing, isReview, onDismiss }: ResultOverlayProps) {
  const { clock } = useAppContext().dependencies;
  const insets = useSafeAreaInsets();
  const showHolder = useSettingsStore((state) => state.settings.showHolder);
  const [nowMs] = useState(() => clock.now());
  const resultStyle = resultStyles[outcome.scan.result];
  const description = describeOutcome(outcome, pairing, { showHolder, nowMs });
  const reviewHeading =
    isReview && `Last result · ${formatRecentTime(outcome.scan.scannedAt, nowMs)}`;
  const summary = [
    reviewHeading,
    resultStyle.title,
    description.instruction,
    description.holderName,
    description.ticketTypeName,
    description.explanation.map(({ text }) => text).join(''),
  ]
    .filter(Boolean)
    .join('. ');

  // Announced once: a ticket list update that rewords the summary must not repeat it.
  const [announcement] = useState(summary);
  useAnnouncement(announcement);
  useBackHandler(onDismiss);

  return (
    <View
      testID="result-overlay"
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, { backgroundColor: resultStyle.fill }]}
    >
      <StatusBar style={resultStyle.statusBar} />
      <ScrollView
        keyboardShouldPersistTaps="always"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.grow}
      >
        <Touchable
          label={summary}
          accessibilityHint="Closes the result"
          onPress={() => onDismiss()}
          pressedStyle={null}
          style={[styles.grow, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <View style={[styles.grow, styles.content]}>
            {reviewHeading && (
              <View style={[styles.review, { backgroundColor: resultStyle.panel }]}>
                <Text variant="captionStrong" isCentered style={{ color: resultStyle.text }}>
                  {reviewHeading}
                </Text>
              </View>
            )}
            <ResultHeadline resultStyle={resultStyle} instruction={description.instruction} />
            <ResultDetails resultStyle={resultStyle} description={description} />
            <Text isCentered style={{ color: resultStyle.text }}>
              Tap anywhere to scan the next ticket
            </Text>
          </View>
        </Touchable>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: { ...columnStyle, gap: spacing.lg, padding: spacing.lg },
  review: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
});
