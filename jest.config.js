export default {
  preset: 'jest-expo',
  roots: ['<rootDir>/components', '<rootDir>/api/client'],
  setupFiles: ['<rootDir>/tests/support/native-modules.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native|@?expo|standard-navigation|@rn-primitives|@sentry|@shopify/flash-list))',
  ],
  // With a cold cache, the first test of a screen waits while React Native is compiled.
  testTimeout: 240_000,
};
