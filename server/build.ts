import { readdir } from 'node:fs/promises';

import { build } from 'esbuild';

import packageJson from './package.json';

const cliEntries = await readdir(new URL('src/cli', import.meta.url), { withFileTypes: true });

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', ...cliEntries.filter((entry) => entry.isFile()).map(({ name }) => `src/cli/${name}`)],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  sourcemap: true,
  // @qafila/domain is TypeScript source, so it is bundled; Node loads the other dependencies.
  external: Object.keys(packageJson.dependencies).filter((name) => name !== '@qafila/domain'),
  logLevel: 'warning',
});
