// ─── Config: Jest projects ───────────────────────────────────────────────────

const expoPreset = require('jest-expo/jest-preset');

const { TOP_FOLDERS } = require('./scripts/topFolders');

const UNTRANSPILED_PACKAGES =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|firebase|@firebase|uuid';
const NOT_TRANSFORMED = [
  `/node_modules/(?!(${UNTRANSPILED_PACKAGES}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

const common = {
  // Or Jest would list all of node_modules at each start.
  roots: [...TOP_FOLDERS, 'plugins'].map((folder) => `<rootDir>/${folder}`),
  moduleNameMapper: { [`^#(${TOP_FOLDERS.join('|')})/(.*)`]: '<rootDir>/$1/$2' },
  modulePathIgnorePatterns: ['<rootDir>/functions/dist', '<rootDir>/test/.output'],
  setupFilesAfterEnv: [
    '<rootDir>/test/support/emulatorsOnly.ts',
    '<rootDir>/test/support/seedProperties.ts',
  ],
};
const onNode = { ...common, testEnvironment: 'node', transform: { '\\.tsx?$': '@swc/jest' } };

/** Starts index.ts against the test stack, and fakes only the native modules. */
const onPhone = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/*.test.ts'],
  testEnvironment: '<rootDir>/test/phone/jest/environment.js',
  transform: { '\\.(m?js|jsx|tsx?)$': '<rootDir>/test/phone/jest/transformer.js' },
  transformIgnorePatterns: NOT_TRANSFORMED,
});

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      ...onNode,
      displayName: 'unit',
      testMatch: ['<rootDir>/{domain,functions,dev,plugins,scripts}/**/__tests__/*.test.ts'],
    },
    {
      ...common,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/{src,release}/**/__tests__/*.test.{ts,tsx}'],
      transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: NOT_TRANSFORMED,
    },
    { ...onNode, displayName: 'server', testMatch: ['<rootDir>/test/!(phone)/**/*.test.ts'] },
    onPhone('ios'),
    onPhone('android'),
  ],
};
