const TOOLING_IMPORTS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Application code must not import dev/ or test/.',
};

const DEVICE_IMPORTS = {
  group: [
    '**/devices/**',
    '@react-native-async-storage/*',
    '@react-native-community/datetimepicker',
    '@sayem314/*',
    'react-native-ble-plx',
    'react-native-geolocation-service',
    'react-native-haptic-feedback',
    'react-native-sound',
  ],
  message: 'Devices are injected by the entry point.',
};

const REACT_IMPORTS = {
  group: ['react', 'react-*', '@react-*/*'],
  message: 'The core must not import React or a native module.',
};

const CLOCK_MESSAGE = 'Use the injected clock.';

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', {patterns}],
});

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2021: true},
  ignorePatterns: ['build/', 'coverage/', 'vendor/', '!.*.js'],
  rules: {'no-undef': 'error'},
  overrides: [
    {
      files: ['index.js', 'src/devices/**'],
      rules: {...restrictImports(TOOLING_IMPORTS), 'no-console': 'error'},
    },
    {
      files: ['App.js', 'src/**/*.js'],
      excludedFiles: ['src/devices/**'],
      rules: {
        ...restrictImports(TOOLING_IMPORTS, DEVICE_IMPORTS),
        'no-console': 'error',
      },
    },
    {
      files: ['src/{timing,mileage,ride,sheets,storage}/**/*.js'],
      rules: {
        ...restrictImports(TOOLING_IMPORTS, DEVICE_IMPORTS, REACT_IMPORTS),
        'no-restricted-globals': [
          'error',
          ...['setTimeout', 'setInterval', 'performance'].map(name => ({
            name,
            message: CLOCK_MESSAGE,
          })),
        ],
        'no-restricted-properties': [
          'error',
          {object: 'Date', property: 'now', message: CLOCK_MESSAGE},
        ],
      },
    },
    {
      files: ['dev/**/*.js', 'test/**/*.js'],
      env: {browser: true, jest: true, node: true},
    },
  ],
};
