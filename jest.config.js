// A zone with daylight saving and a negative offset exposes dates that pass through UTC.
process.env.TZ = 'America/New_York';

module.exports = {
  preset: 'jest-expo/android',
  resolver: '<rootDir>/test/support/resolveModule.js',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.ts'],
  testTimeout: 120_000,
};
