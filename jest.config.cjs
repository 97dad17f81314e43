const { readdirSync } = require('node:fs');

const PUBLISHED_UNTRANSPILED = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@bugsnag',
  '@notifee',
  '@sayem314',
  '@shopify',
  '@reduxjs',
  'react-redux',
  'immer',
  'nitro-core',
  'standard-navigation',
  'query-string',
  'decode-uri-component',
  'filter-obj',
  'split-on-first',
  'supercluster',
  'kdbush',
  '@?firebase',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  globalSetup: '<rootDir>/test/app/buildServer.ts',
  testEnvironment: '<rootDir>/test/app/environment.ts',
  testTimeout: 90_000,
  moduleNameMapper: {
    // Metro takes these from their sources. Their compiled copies look for generated files in the wrong place.
    '^(react-native-(?:nitro-image|vision-camera(?:-barcode-scanner)?))$': '<rootDir>/node_modules/$1/src/index.ts',
    '^#domain/(.*)$': '<rootDir>/domain/$1.ts',
  },
  transform: { '^.+\\.(jsx|mjs)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${PUBLISHED_UNTRANSPILED.join('|')})/)`],
  setupFilesAfterEnv: [
    '<rootDir>/test/app/setup.ts',
    ...readdirSync(`${__dirname}/test/device`).map((file) => `<rootDir>/test/device/${file}`),
  ],
};
