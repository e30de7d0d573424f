const { createMetroConfig } = require('./scripts/createMetroConfig');

// With dev/ excluded, importing from it fails the release build.
const config = createMetroConfig(__dirname, ['dev']);

// EXPO_PUBLIC_* values are inlined into cached modules, so they key the cache.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env).filter(([name]) =>
    name.startsWith('EXPO_PUBLIC_'),
  ),
);

module.exports = config;
