const PURE_FOLDERS = ['src/engine', 'src/simulator', 'tools'];
const ES_MODULE_PACKAGES = ['d3-', 'internmap', '@exodus/bytes', 'p-limit', 'yocto-queue'];
const APP_PACKAGES_TO_TRANSFORM = [
  ...ES_MODULE_PACKAGES,
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@reduxjs',
  'immer',
  'react-redux',
  '@shopify/flash-list',
];

const alias = { '^@/(.*)$': '<rootDir>/src/$1' };
const allPackagesBut = (names) => `/node_modules/(?!(${names.join('|')}))`;
// Jest's sandbox makes each look-up of a global slow, and the engine calls Math all the time.
const sandboxInjectedGlobals = ['Math'];

const engine = {
  displayName: 'engine',
  testEnvironment: 'node',
  testMatch: PURE_FOLDERS.map((folder) => `<rootDir>/${folder}/**/*.test.ts`),
  moduleNameMapper: alias,
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  transformIgnorePatterns: [allPackagesBut(ES_MODULE_PACKAGES)],
  coveragePathIgnorePatterns: ['/node_modules/', '\\.tsx$'],
  sandboxInjectedGlobals,
};

const app = {
  displayName: 'app',
  preset: 'jest-expo',
  testMatch: ['<rootDir>/**/*.test.{ts,tsx,js}'],
  testPathIgnorePatterns: ['node_modules', 'e2e', ...PURE_FOLDERS].map(
    (folder) => `<rootDir>/${folder}/`,
  ),
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    ...alias,
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    allPackagesBut(APP_PACKAGES_TO_TRANSFORM),
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  sandboxInjectedGlobals,
};

module.exports = {
  projects: [engine, app],
  // With an empty cache, the first render compiles much of React Native.
  testTimeout: 120_000,
  collectCoverageFrom: ['src/**/*.{ts,tsx}', '!**/__tests__/**', '!**/*.web.*', '!**/*.d.ts'],
  coverageThreshold: { global: { statements: 93, branches: 86, functions: 92, lines: 94 } },
  coverageReporters: ['text-summary', 'html'],
};
