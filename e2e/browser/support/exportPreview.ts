import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PREVIEW_DIRECTORY = path.resolve('output/preview');

/** Exports a development build, so that React's warnings reach the console. REUSE_PREVIEW=1 keeps the last export. */
export default function exportPreview(): void {
  if (process.env.REUSE_PREVIEW) return;
  execFileSync('npm', ['run', 'export', '--workspace', '@qafila/dev', '--', '--output-dir', PREVIEW_DIRECTORY], {
    cwd: '..',
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
