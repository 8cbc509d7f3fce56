const preset = require('@react-native/jest-preset/jest-preset');

const TESTING = '<rootDir>/services/testing';

const NATIVE_MODULES = {
  '@notifee/react-native': 'notifee',
  '@react-native-async-storage/async-storage': 'asyncStorage',
  '@react-native-community/datetimepicker': 'dateTimePicker',
  '@react-native-community/geolocation': 'geolocation',
  '@react-native-community/netinfo': 'netInfo',
  '@react-native-documents/picker': 'documentPicker',
  'react-native-fs': 'fileSystem',
  'react-native-image-picker': 'imagePicker',
  'react-native-keychain': 'keychain',
  'react-native-maps': 'maps',
  'react-native-share': 'share',
};

// These ship only as ES modules or as source.
const UNCOMPILED = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  'react-redux',
  'immer',
  'supercluster',
  'kdbush',
  'standard-navigation',
];

const project = (platform, tests) => ({
  ...preset,
  displayName: platform,
  roots: ['<rootDir>/app', '<rootDir>/services', '<rootDir>/domain'],
  testMatch: [`<rootDir>/{app,services}/**/${tests}`],
  haste: { ...preset.haste, defaultPlatform: platform },
  resolver: `${TESTING}/resolver.js`,
  transform: {
    '\\.(m?js|tsx?)$': `${TESTING}/transform.js`,
    '\\.(png|ttf)$':
      require.resolve('@react-native/jest-preset/jest/assetFileTransformer'),
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  moduleNameMapper: {
    ...Object.fromEntries(
      Object.entries(NATIVE_MODULES).map(([name, mock]) => [
        `^${name}$`,
        `${TESTING}/native/${mock}.js`,
      ]),
    ),
    // Its source, as Metro takes it. In its compiled form, worklets capture all of React Native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
    ...preset.moduleNameMapper,
  },
  setupFiles: [
    ...preset.setupFiles,
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: [`${TESTING}/setUpTest.js`],
});

module.exports = {
  globalSetup: `${TESTING}/startServer.js`,
  globalTeardown: `${TESTING}/stopServer.js`,
  testTimeout: 180_000,
  maxWorkers: 2,
  // Everything runs as Android, and `*.platforms.test.js` as iOS too.
  projects: [
    project('android', '*.test.js'),
    project('ios', '*.platforms.test.js'),
  ],
};
