const path = require('node:path');
const escapeStringRegexp = require('escape-string-regexp');
const { getDefaultConfig } = require('expo/metro-config');

const ROOT_DIRECTORY = path.dirname(require.resolve('../package.json'));
const NON_APP_DIRECTORIES = ['dist', 'functions', 'screens', 'test-results'];

function createDirectoryPattern(directory) {
  const absolutePath = path.join(ROOT_DIRECTORY, directory);
  return new RegExp(`^${escapeStringRegexp(absolutePath)}($|[\\\\/])`);
}

/**
 * Returns the Metro config for the Expo project in `projectDirectory`. Metro
 * neither watches nor resolves `excludedDirectories`, which are relative to
 * the repository root.
 */
function createMetroConfig(projectDirectory, excludedDirectories) {
  const config = getDefaultConfig(projectDirectory);
  // The web build serves its QR decoder and fonts from its own origin, not a CDN.
  config.resolver.assetExts.push('wasm', 'woff2');
  config.resolver.blockList = [...NON_APP_DIRECTORIES, ...excludedDirectories]
    .map(createDirectoryPattern)
    .concat(config.resolver.blockList);
  // Terser's compress pass triples its time and saves little once Brotli has run.
  config.transformer.minifierConfig.compress = false;
  // Cache keys hold paths relative to projectRoot, so both projects share one cache.
  config.projectRoot = ROOT_DIRECTORY;
  // EXPO_PUBLIC_* values are inlined into cached modules, so they key the cache.
  config.cacheVersion = JSON.stringify(
    Object.entries(process.env).filter(([name]) =>
      name.startsWith('EXPO_PUBLIC_'),
    ),
  );
  // A browser compiles a module when it is first used, instead of at startup. Hermes bytecode is precompiled.
  config.transformer.getTransformOptions = async (
    _entryFiles,
    { platform },
  ) => ({
    transform: {
      experimentalImportSupport: true,
      inlineRequires: platform === 'web',
    },
  });
  return config;
}

module.exports = { createMetroConfig };
