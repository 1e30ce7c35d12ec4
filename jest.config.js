const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@sayem314',
  '@shopify',
  'uuid',
];

const transformIgnorePatterns = [
  `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
];

// A zone west of UTC with daylight saving exposes date and key time errors.
process.env.TZ = 'America/New_York';

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      displayName: 'core',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/test/(browser|devices|screens)/'],
      transformIgnorePatterns,
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      testMatch: ['<rootDir>/test/(devices|screens)/**/*.test.js'],
      transformIgnorePatterns,
    },
    {
      displayName: 'browser',
      globalSetup: '<rootDir>/test/browser/globalSetup.js',
      globalTeardown: '<rootDir>/test/browser/globalTeardown.js',
      testMatch: ['<rootDir>/test/browser/**/*.test.js'],
      transformIgnorePatterns,
    },
  ],
};
