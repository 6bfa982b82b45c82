// ─── Config: Jest projects ───────────────────────────────────────────────────

const expoPreset = require('jest-expo/jest-preset');

const { TOP_FOLDERS } = require('./scripts/topFolders');

const UNTRANSPILED_PACKAGES =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|firebase|@firebase';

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
      transformIgnorePatterns: [
        `/node_modules/(?!(${UNTRANSPILED_PACKAGES}))`,
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
      ],
    },
    { ...onNode, displayName: 'server', testMatch: ['<rootDir>/test/**/*.test.ts'] },
  ],
};
