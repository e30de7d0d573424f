const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/$1',
  '^@react-native-async-storage/async-storage$':
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
};

/** Name prefixes of packages that publish untranspiled or ESM-only code. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'firebase',
  '@firebase',
  '@formatjs',
  '@gorhom',
  '@shopify',
  'nanoid',
  'uuid',
];

/** The key of jest-expo's own Babel transform. */
const SOURCE_PATTERN = '\\.[jt]sx?$';

// Node projects contain no JSX, so they skip the much slower Expo preset.
const nodeBabelOptions = {
  configFile: false,
  presets: ['@babel/preset-typescript'],
  plugins: [
    '@babel/plugin-transform-modules-commonjs',
    '@babel/plugin-transform-dynamic-import',
  ],
};

function createNodeProject(displayName, directories) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: directories.map(
      (directory) => `<rootDir>/tests/${directory}/**/*.test.ts`,
    ),
    moduleNameMapper,
    transform: { '\\.ts$': ['babel-jest', nodeBabelOptions] },
  };
}

function createNativeProject(platform, preset) {
  const [, babelOptions] = preset.transform[SOURCE_PATTERN];
  const transformer = [
    '<rootDir>/tests/support/nativeTransformer.js',
    babelOptions,
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/native/**/*.test.{ts,tsx}'],
    moduleNameMapper,
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { [SOURCE_PATTERN]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/tests/support/hermesRuntime.ts',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/nativeMocks.ts',
      '<rootDir>/tests/support/nativeDiagnostics.ts',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  // One worker grows past 2 GB over the native test files.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createNodeProject('domain', ['domain', 'lib']),
    {
      ...createNodeProject('emulator', ['rules', 'functions']),
      setupFiles: ['<rootDir>/tests/support/emulatorEnvironment.ts'],
    },
    createNativeProject('ios', iosPreset),
    createNativeProject('android', androidPreset),
  ],
};
