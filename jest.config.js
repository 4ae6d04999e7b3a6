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
  testTimeout: 60_000,
};
