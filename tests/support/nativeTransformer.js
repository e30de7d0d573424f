// The Jest transformer of the iOS and Android projects. Every test file loads
// its modules again, and CI starts with an empty transform cache.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const babelJest = require('babel-jest');
const { transformSync } = require('esbuild');

const PACKAGE_PATH = /[\\/]node_modules[\\/]/;
/** Large packages of standard JavaScript, which need only CommonJS conversion. */
const PLAIN_ESM_PATH = /node_modules[\\/](@firebase|@formatjs|firebase)[\\/]/;
/** The only platform-specific value that babel-preset-expo inlines in tests. */
const PLATFORM_VARIABLE = 'EXPO_OS';

function computeHash(values) {
  return createHash('sha1').update(values.join('\0')).digest('hex');
}

const CONFIG_HASH = computeHash(
  [
    module.filename,
    require.resolve('../../babel.config.js'),
    require.resolve('babel-preset-expo/package.json'),
  ].map((filePath) => fs.readFileSync(filePath, 'utf8')),
);

/** Renames a temporary file, so that another worker never reads a partial one. */
function writeFileAtomically(filePath, content) {
  const temporaryPath = `${filePath}.${process.pid}`;
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(temporaryPath, content);
  fs.renameSync(temporaryPath, filePath);
}

function createTransformer(babelOptions) {
  const appTransformer = babelJest.createTransformer({
    ...babelOptions,
    // Jest cannot run a native `import()`, which the entry points use.
    plugins: ['@babel/plugin-transform-dynamic-import'],
  });
  const packageTransformer = babelJest.createTransformer({
    ...babelOptions,
    // Skips the exports of a package's index that a test never uses.
    presets: [['babel-preset-expo', { lazyImports: () => true }]],
  });

  function getCacheKey(source, sourcePath, { instrument }) {
    const platform = source.includes(PLATFORM_VARIABLE)
      ? babelOptions.caller.platform
      : 'any';
    return computeHash([CONFIG_HASH, sourcePath, source, platform, instrument]);
  }

  function transformSource(source, sourcePath, options) {
    if (PLAIN_ESM_PATH.test(sourcePath))
      return { code: transformSync(source, { format: 'cjs' }).code };
    const transformer = PACKAGE_PATH.test(sourcePath)
      ? packageTransformer
      : appTransformer;
    return transformer.process(source, sourcePath, options);
  }

  /** Jest's own cache is separate for each project; this one serves both platforms. */
  function transformWithCache(source, sourcePath, options) {
    const cachePath = path.join(
      options.config.cacheDirectory,
      'native-transforms',
      getCacheKey(source, sourcePath, options),
    );
    if (fs.existsSync(cachePath))
      return JSON.parse(fs.readFileSync(cachePath, 'utf8'));
    const result = transformSource(source, sourcePath, options);
    writeFileAtomically(cachePath, JSON.stringify(result));
    return result;
  }

  return { getCacheKey, process: transformWithCache };
}

module.exports = { createTransformer };
