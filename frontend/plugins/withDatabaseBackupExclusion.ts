import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const SWIFT_SOURCE = `\
    var databaseDirectory = FileManager.default
      .urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite")
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
    try? databaseDirectory.setResourceValues(resourceValues)`;

/**
 * Excludes expo-sqlite's directory, which holds ticket codes and holder names, from iOS backups.
 * expo-sqlite has no option for this. The prebuild fails if AppDelegate.swift lacks the anchor.
 */
const withDatabaseBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (appDelegateConfig) => {
    appDelegateConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'gateline-database-backup-exclusion',
      src: appDelegateConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return appDelegateConfig;
  });

export default withDatabaseBackupExclusion;
