const { availableParallelism } = require('node:os');

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// The React Native export conditions resolve uuid to an ES module, which Babel must transform.
const [ignoredPackagesPattern, ...otherIgnorePatterns] = transformIgnorePatterns;

const sharedOptions = {
  roots: ['<rootDir>/frontend', '<rootDir>/dev', '<rootDir>/tests'],
  modulePathIgnorePatterns: ['<rootDir>/(frontend|dev)/(dist|android|ios)/'],
};

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/frontend/**/*.test.ts?(x)',
      '<rootDir>/tests/(integration|platform|screens)/**/*.test.ts?(x)',
    ],
    transformIgnorePatterns: [
      ignoredPackagesPattern.replace('(?!(', '(?!(uuid|'),
      ...otherIgnorePatterns,
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/phoneSetup.ts'],
  };
}

const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/tests/(contract|simulation)/**/*.test.ts', '<rootDir>/dev/**/*.test.ts'],
};

module.exports = {
  projects: [createPhoneProject('ios'), createPhoneProject('android'), nodeProject],
  globalSetup: '<rootDir>/tests/support/globalSetup.ts',
  globalTeardown: '<rootDir>/tests/support/globalTeardown.ts',
  // Each worker runs an API process, and PostgreSQL allows 100 connections by default.
  maxWorkers: Math.min(availableParallelism(), 4),
  // A worker's heap grows with each test file, and would approach Node's limit with few workers.
  workerIdleMemoryLimit: '1GB',
  // With an empty cache, the first test that renders the app also waits for Babel.
  testTimeout: 120_000,
};
