import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { FRONTEND_DIRECTORY, REPOSITORY_DIRECTORY } from '../../server/paths';
import { runExpo } from './expoCli';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins'];

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.VIBRATE',
];
const EXPECTED_IOS_USAGE_KEYS = ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription'];
const EXPECTED_IOS_BACKGROUND_MODES = ['processing'];

/** Generates the native projects from a copy, which leaves frontend/ios and android untouched. */
function prebuildCopy(projectDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(FRONTEND_DIRECTORY, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo(projectDirectory, ['prebuild', '--no-install']);
}

/** Gradle merges these manifests into the app's. Those of Maven dependencies are not on disk. */
function findLibraryManifestPaths(): string[] {
  const lockFile: { packages: Record<string, unknown> } = JSON.parse(
    readFileSync(path.join(REPOSITORY_DIRECTORY, 'package-lock.json'), 'utf8'),
  );
  return Object.keys(lockFile.packages)
    .filter((packageDirectory) => packageDirectory.includes('node_modules/'))
    .map((packageDirectory) =>
      path.join(REPOSITORY_DIRECTORY, packageDirectory, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync);
}

async function checkAndroidManifest(projectDirectory: string): Promise<void> {
  const appManifest = await readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  const libraryManifests = await Promise.all(
    findLibraryManifestPaths().map(readAndroidManifestAsync),
  );
  const declarations = [appManifest, ...libraryManifests]
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map((element) => element.$);
  const permissions = new Set(declarations.map((attributes) => attributes['android:name']));
  for (const attributes of declarations) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
  }
  const application = getMainApplicationOrThrow(appManifest).$;

  assert.deepEqual([...permissions].sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.equal(application['android:allowBackup'], 'false', 'android:allowBackup must be false');
  assert.equal(
    application['android:usesCleartextTraffic'],
    'false',
    'android:usesCleartextTraffic must be false by default',
  );
  console.log(`AndroidManifest.xml: ${permissions.size} permissions, as expected`);
}

function checkInfoPlist(projectDirectory: string): void {
  const infoPlist = plist.parse(
    readFileSync(path.join(projectDirectory, 'ios/Gateline/Info.plist'), 'utf8'),
  );
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.deepEqual(infoPlist.UIBackgroundModes, EXPECTED_IOS_BACKGROUND_MODES);
  assert.equal(
    infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads,
    false,
    'NSAllowsArbitraryLoads must be false by default',
  );
  console.log(`Info.plist: ${usageKeys.length} permissions, as expected`);
}

/** Asserts that the generated native projects request only the permissions that the app uses. */
export async function checkPermissions(projectDirectory: string): Promise<void> {
  prebuildCopy(projectDirectory);
  await checkAndroidManifest(projectDirectory);
  checkInfoPlist(projectDirectory);
}
