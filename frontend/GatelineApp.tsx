import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { StartupFailure } from './components/root/StartupFailure';
import { AppContext, type AppContextValue } from './hooks/useAppContext';
import { useAppStartup } from './hooks/useAppStartup';
import { routeContext } from './routes';
import { createStores } from './stores/createStores';
import { colors, fontAssets } from './theme';

const FONTS = { ...fontAssets, ...Ionicons.font };

type GatelineAppProps = Pick<AppContextValue, 'dependencies' | 'services'>;

/** The whole app. Each entry point renders it with its own `dependencies`. */
export function GatelineApp({ dependencies, services }: GatelineAppProps) {
  const [context] = useState(() => ({
    dependencies,
    services,
    stores: createStores(services, dependencies),
  }));
  const { status, retry } = useAppStartup(context);
  // A font that fails to load falls back to the system's, which must not stop a gate.
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isLoading = status === 'starting' || !(areFontsLoaded || fontError);
  const { reportError } = dependencies.errorReporter;

  useEffect(() => {
    if (!isLoading) hideAsync().catch(reportError);
  }, [isLoading, reportError]);

  return (
    <AppContext value={context}>
      <View style={styles.app}>
        <StatusBar style="light" />
        {!isLoading &&
          (status === 'ready' ? (
            <ExpoRoot context={routeContext} />
          ) : (
            <StartupFailure isStorageFull={status === 'storage_full'} onRetry={retry} />
          ))}
      </View>
    </AppContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: colors.background },
});
