const { transformIgnorePatterns } = require('jest-expo/android/jest-preset');

// A zone with daylight saving and a negative offset exposes dates that pass through UTC.
process.env.TZ = 'America/New_York';

module.exports = {
  preset: 'jest-expo/android',
  resolver: '<rootDir>/test/support/resolveModule.js',
  // The entry of otpauth that React Native loads is an ES module.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(otpauth|'),
  ),
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.ts'],
  testTimeout: 120_000,
  // A process retains memory from each screen test file, so workers restart above this size.
  workerIdleMemoryLimit: '1GB',
};
