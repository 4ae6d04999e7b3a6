import noop from 'lodash/noop';
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useBackHandler } from '../../hooks/useBackHandler';
import type { ScanFailure } from '../../stores/scannerStore';
import { FailureScreen } from './FailureScreen';

const FAILURE_TEXTS: Record<ScanFailure, { title: string; message: string }> = {
  storage_full: {
    title: 'Storage is full',
    message:
      'The last scan was not saved, so do not admit that ticket yet. Free some space on this device, then scan it again. Earlier scans are safe.',
  },
  save_failed: {
    title: 'Scan not saved',
    message:
      'The last scan was not saved, so do not admit that ticket yet. Scan it again. Earlier scans are safe.',
  },
};

interface ScanFailureOverlayProps {
  failure: ScanFailure;
  onRetry(): void;
}

/** Blocks the app, Android's Back included, until staff confirm that they have read it. */
export function ScanFailureOverlay({ failure, onRetry }: ScanFailureOverlayProps) {
  useBackHandler(noop);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
      <FailureScreen {...FAILURE_TEXTS[failure]} onRetry={onRetry} />
    </View>
  );
}
