const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const FIREBASE_PACKAGES = {
  regex: '^(firebase(-admin|-functions)?($|/)|@firebase/)',
  message: 'Only lib/, config/, functions/ and dev/ may import Firebase.',
};
const FIREBASE_SERVER_PACKAGES = {
  regex: '^firebase-(admin|functions)($|/)',
  message: 'The server SDKs must not enter the app bundle.',
};
const REACT_PACKAGES = {
  regex: '^react(-dom)?($|/)',
  message: 'This directory must not depend on React.',
};
const DEVICE_PACKAGES = {
  regex: '^@?(react-native|react-navigation|expo)($|[/-])',
  message: 'This directory also runs in Node, without React Native or Expo.',
};

const PURE = [FIREBASE_PACKAGES, REACT_PACKAGES, DEVICE_PACKAGES];
const CORE_LAYERS = ['constants', 'schemas', 'types', 'domain'];
const DATA_LAYERS = [...CORE_LAYERS, 'config', 'locales', 'lib'];
const STATE_LAYERS = [...DATA_LAYERS, 'context', 'hooks'];
const VIEW_LAYERS = [...STATE_LAYERS, 'assets', 'components'];

/**
 * Limits `files` to imports from `allowedDirectories` and bans the
 * `forbiddenPackages` patterns. Parent-relative imports are banned because
 * they would bypass the check.
 */
function restrictImports(files, allowedDirectories, forbiddenPackages) {
  const patterns = [
    {
      regex: `^@/(?!(${allowedDirectories.join('|')})($|/))`,
      message: `${files} may import only ${allowedDirectories.join(', ')}.`,
    },
    { regex: '^\\.\\./', message: 'Import through the @/ alias.' },
    ...forbiddenPackages,
  ];
  return {
    files: [files],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'dev/.emulators/',
    'android/',
    'ios/',
    'screens/',
    'test-results/',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.(png|ttf)$'] },
      ],
      // The compiler checks these, and each one parses every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  restrictImports(
    'constants/**',
    ['constants'],
    [FIREBASE_PACKAGES, REACT_PACKAGES],
  ),
  restrictImports('schemas/**', ['constants', 'schemas'], PURE),
  restrictImports(
    'types/**',
    ['constants', 'schemas', 'types'],
    [FIREBASE_PACKAGES],
  ),
  restrictImports('domain/**', CORE_LAYERS, PURE),
  restrictImports('locales/**', ['locales'], PURE),
  restrictImports(
    'config/**',
    ['constants', 'schemas', 'config'],
    [REACT_PACKAGES, FIREBASE_SERVER_PACKAGES],
  ),
  restrictImports('lib/**', DATA_LAYERS, [
    REACT_PACKAGES,
    FIREBASE_SERVER_PACKAGES,
  ]),
  restrictImports(
    '{context,hooks}/**',
    [...STATE_LAYERS, 'components/ui/confirm', 'components/ui/showToast'],
    [FIREBASE_PACKAGES],
  ),
  restrictImports('components/**', VIEW_LAYERS, [FIREBASE_PACKAGES]),
  restrictImports(
    'components/ui/**',
    ['constants', 'domain', 'locales', 'hooks', 'components/ui'],
    [FIREBASE_PACKAGES],
  ),
  restrictImports(
    '{app/**,index.ts}',
    [...VIEW_LAYERS, 'app'],
    [FIREBASE_PACKAGES],
  ),
  restrictImports(
    'functions/**',
    [...CORE_LAYERS, 'locales', 'functions'],
    [REACT_PACKAGES, DEVICE_PACKAGES],
  ),
  restrictImports(
    'scripts/**',
    [...VIEW_LAYERS, 'functions', 'scripts'],
    [FIREBASE_PACKAGES],
  ),
]);
