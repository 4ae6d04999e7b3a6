import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.gateline.scanner';
const BACKGROUND_COLOR = '#0F1115';

/** Permissions that Expo's template or a library's manifest adds and that the app never uses. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

export default function createConfig(): ExpoConfig {
  const allowsHttp = process.env.GATELINE_ALLOW_HTTP === '1';
  const serverUrl = process.env.GATELINE_SERVER_URL || undefined;
  const allowedProtocols = allowsHttp ? ['https://', 'http://'] : ['https://'];
  if (serverUrl && !allowedProtocols.some((protocol) => serverUrl.startsWith(protocol))) {
    throw new Error(
      `GATELINE_SERVER_URL must start with https://, or with http:// when GATELINE_ALLOW_HTTP=1. Received: ${serverUrl}`,
    );
  }

  return {
    name: 'Gateline',
    slug: 'gateline',
    scheme: 'gateline',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: './assets/images/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSLocalNetworkUsageDescription:
          'Gateline connects to the event’s server when it runs on the venue’s network.',
        // Expo's default already allows HTTP to IP addresses and .local hosts, for development.
        ...(allowsHttp && { NSAppTransportSecurity: { NSAllowsArbitraryLoads: true } }),
      },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/adaptive-icon.png',
        backgroundColor: BACKGROUND_COLOR,
      },
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        { image: './assets/images/splash.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
      ],
      [
        'expo-camera',
        {
          cameraPermission: 'Gateline uses the camera to scan tickets and pairing codes.',
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-build-properties', { android: { usesCleartextTraffic: allowsHttp } }],
      'expo-background-task',
      './plugins/withDatabaseBackupExclusion.ts',
      './plugins/withoutBackgroundFetch.ts',
      // The plugin uploads source maps, and fails a release build that has no token.
      ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
    ],
    extra: { serverUrl, allowsHttp, sentryDsn: process.env.SENTRY_DSN || undefined },
  };
}
