import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePairingStore, useScannerStore } from '../../hooks/useStores';
import { ResultOverlay } from '../result/ResultOverlay';
import { ScanFailureOverlay } from './ScanFailureOverlay';

/** Shows a scan's result or failure over every screen, since lookup and bypass record scans too. */
export function ScanOverlayHost({ children }: { children: ReactNode }) {
  const pairing = usePairingStore((state) => state.pairing);
  const outcome = useScannerStore((state) => (state.overlay ? state.lastOutcome : null));
  const isReview = useScannerStore((state) => state.overlay === 'review');
  const failure = useScannerStore((state) => state.failure);
  const dismissOverlay = useScannerStore((state) => state.dismissOverlay);
  const clearFailure = useScannerStore((state) => state.clearFailure);
  return (
    <View style={styles.fill}>
      {/* Not collapsable: re-parenting the native views would restart the camera at each result. */}
      <View collapsable={false} aria-hidden={Boolean(outcome ?? failure)} style={styles.fill}>
        {children}
      </View>
      {outcome && pairing && (
        <ResultOverlay
          key={outcome.scan.id}
          outcome={outcome}
          pairing={pairing}
          isReview={isReview}
          onDismiss={dismissOverlay}
        />
      )}
      {failure && <ScanFailureOverlay failure={failure} onRetry={clearFailure} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
