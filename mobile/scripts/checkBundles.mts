/** Exports the Android and iOS bundles, and fails when one is too large or holds development code. */
import { execFileSync } from 'node:child_process';
import { readFile, stat } from 'node:fs/promises';

const MAX_BUNDLE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(\.\.\/)?(dev|e2e)\/|@qafila\/dev|src\/test-utils\/|react-native-web\/|sql\.js/;

execFileSync(
  'npx',
  ['expo', 'export', '--platform', 'android', '--platform', 'ios', '--no-bytecode', '--source-maps'],
  {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

const { fileMetadata }: { fileMetadata: Record<string, { bundle: string }> } = JSON.parse(
  await readFile('dist/metadata.json', 'utf8'),
);

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { sources }: { sources: string[] } = JSON.parse(await readFile(`dist/${bundle}.map`, 'utf8'));
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) throw new Error(`The ${platform} bundle holds ${developmentSources.join(', ')}`);

  const { size } = await stat(`dist/${bundle}`);
  if (size > MAX_BUNDLE_BYTES)
    throw new Error(`The ${platform} bundle has size=${size}, over limit=${MAX_BUNDLE_BYTES}`);
  console.log(`${platform}: ${size} bytes, ${sources.length} modules, none from dev/`);
}
