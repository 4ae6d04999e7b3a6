import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Removes the 'fetch' mode that expo-task-manager adds. The upload task uses 'processing'. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (infoPlistConfig) => {
    const { modResults: infoPlist } = infoPlistConfig;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return infoPlistConfig;
  });

export default withoutBackgroundFetch;
