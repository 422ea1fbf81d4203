module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  // Vitest runs the tests that load the native audio engine.
  testPathIgnorePatterns: ['/src/audio/', '/dev/native-audio-host/'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@sentry/react-native|nanoid))',
  ],
  testTimeout: 60_000,
};
