const ALIAS = { '^~/(.*)$': '<rootDir>/$1' };

/** Libraries that ship only ES modules. */
const ES_MODULES = 'p-limit|yocto-queue|birpc|image-meta|http-link-header|marked|@exodus/bytes|jose';

/** Tests that run in Node, against real files, SQLite, servers and browsers. */
const inNode = (name) => ({
  displayName: name,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/__tests__/${name}/**/*.test.ts`],
  moduleNameMapper: ALIAS,
  transform: { '\\.m?[jt]s$': '<rootDir>/__tests__/support/transform.js' },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES})/)`],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
});

/** Phone adapters and components, under jest-expo's preset for each system. */
const onPhone = (system) => ({
  displayName: system,
  preset: `jest-expo/${system}`,
  testMatch: ['<rootDir>/__tests__/phone/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    '\\.css$': '<rootDir>/__tests__/support/empty.js',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    ...ALIAS,
  },
  transform: { '\\.mjs$': '<rootDir>/__tests__/support/transform.js' },
  transformIgnorePatterns: [
    `/node_modules/(?!(\\.pnpm|(jest-)?react-native|@react-native|expo|@expo|standard-navigation|nativewind|@rn-primitives|@preeternal|sonner-native|@shopify/flash-list|${ES_MODULES}))`,
  ],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts', '<rootDir>/__tests__/support/phone-setup.ts'],
});

module.exports = {
  projects: [...['unit', 'collector', 'browser', 'sync', 'acceptance'].map(inNode), onPhone('ios'), onPhone('android')],
  reporters: ['default', '<rootDir>/__tests__/support/totals-reporter.js'],
  testSequencer: '<rootDir>/__tests__/support/sequencer.js',
  // Most tests wait for a browser or a server, so no core is kept free.
  maxWorkers: Math.min(6, require('node:os').availableParallelism() + 1),
};
