/** Bundles viewer/, pdf.js and its standard fonts into one HTML asset that needs no network. Runs on install. */
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { build } from 'esbuild';

const OUTPUT_PATH = 'assets/generated/viewer.html';
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data: blob:; font-src data:";

async function readStandardFonts(): Promise<Record<string, string>> {
  const packagePath = createRequire(import.meta.url).resolve('pdfjs-dist/package.json');
  const fontDirectory = path.join(path.dirname(packagePath), 'standard_fonts');
  const fonts: Record<string, string> = {};
  for (const fileName of await readdir(fontDirectory)) {
    fonts[fileName] = await readFile(path.join(fontDirectory, fileName), 'base64');
  }
  return fonts;
}

async function bundleEntryPoint(entryPoint: string, define?: Record<string, string>): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome103', 'safari16.4'],
    define,
    logLevel: 'error',
  });
  return outputFiles.map(({ text }) => text).join('');
}

const script = await bundleEntryPoint('viewer/main.ts', { STANDARD_FONTS: JSON.stringify(await readStandardFonts()) });
const html = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=6">
<style>${await bundleEntryPoint('viewer/viewer.css')}</style>
<script>${script}</script>
</head>
<body></body>
</html>`;

await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
await writeFile(OUTPUT_PATH, html);
