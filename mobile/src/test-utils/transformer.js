/* Babel takes about 50 ms a file and the app loads 2,400, so this keeps Babel's share small and runs it once. */
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const babelJest = require('babel-jest');
const esbuild = require('esbuild');

const BABEL_CONFIG_PATH = require.resolve('../../babel.config');
const FLOW_PACKAGE_PATTERN = /node_modules[\\/](@react-native|react-native(-ble-plx)?[\\/])/;

function computeHash(...parts) {
  return createHash('sha1').update(parts.join('\0')).digest('hex');
}

const toolchainHash = computeHash(
  ...[module.filename, BABEL_CONFIG_PATH, require.resolve('../../../package-lock.json')].map((filePath) =>
    fs.readFileSync(filePath, 'utf8'),
  ),
);

// Outside production, the platform affects only process.env.EXPO_OS, which the files that Babel compiles do not read.
const babelTransformer = babelJest.createTransformer({
  configFile: BABEL_CONFIG_PATH,
  caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
});

/** Jest keeps one cache per project. This one is shared by all projects of all workspaces. */
function transformWithBabel(source, filePath, options) {
  const cachePath = path.join(options.config.cacheDirectory, 'babel', computeHash(toolchainHash, filePath, source));
  if (fs.existsSync(cachePath)) return JSON.parse(fs.readFileSync(cachePath, 'utf8'));

  const result = babelTransformer.process(source, filePath, { ...options, instrument: false });
  // The rename is atomic, so another worker never reads a partial file.
  const partialPath = `${cachePath}.${process.pid}`;
  fs.mkdirSync(path.dirname(cachePath), { recursive: true });
  fs.writeFileSync(partialPath, JSON.stringify(result));
  fs.renameSync(partialPath, cachePath);
  return result;
}

function transformWithEsbuild(source, filePath, platform) {
  const { code } = esbuild.transformSync(source, {
    sourcefile: filePath,
    loader: path.extname(filePath).slice(1).replace(/^js$/, 'jsx'),
    format: 'cjs',
    jsx: 'automatic',
    jsxImportSource: 'react-native-css-interop',
    supported: { 'dynamic-import': false },
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
  return { code };
}

/** Compiles this repository's code with the app's Babel configuration, and libraries without Flow with esbuild. */
function createTransformer({ platform }) {
  return {
    getCacheKey: (source, filePath, { instrument }) =>
      computeHash(toolchainHash, platform, instrument, filePath, source),
    process(source, filePath, options) {
      const isFlowSource = FLOW_PACKAGE_PATTERN.test(filePath) && !source.includes('@noflow');
      const needsBabel = isFlowSource || !filePath.includes('node_modules');
      return needsBabel
        ? transformWithBabel(source, filePath, options)
        : transformWithEsbuild(source, filePath, platform);
    },
  };
}

module.exports = { createTransformer };
