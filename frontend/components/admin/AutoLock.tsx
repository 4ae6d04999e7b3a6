import { useFocusEffect, usePathname } from 'expo-router';
import { useCallback, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdminStore } from '../../hooks/useStores';

/**
 * Locks the admin screens when the user leaves them, and restarts the idle timeout at each touch.
 * Typing produces no touch here, so text fields call `recordInteraction` themselves.
 */
export function AutoLock({ children }: { children: ReactNode }) {
  const lockAdmin = useAdminStore((state) => state.lockAdmin);
  const recordInteraction = useAdminStore((state) => state.recordInteraction);
  const pathname = usePathname();

  useFocusEffect(useCallback(() => lockAdmin, [lockAdmin]));
  // Screen readers and Android's Back navigate without a touch.
  useEffect(recordInteraction, [recordInteraction, pathname]);

  function observeTouch(): boolean {
    recordInteraction();
    return false;
  }

  return (
    <View testID="auto-lock" onStartShouldSetResponderCapture={observeTouch} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
