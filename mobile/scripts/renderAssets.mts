/** Renders assets/images: the SVG sources in assets/art, and the map markers. */
import { readdir, readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { PIN_COLORS } from '../src/theme/pinColors';

const RENDER_DENSITY = 800;

async function renderImage(svg: string, width: number, fileName: string): Promise<void> {
  const image = sharp(Buffer.from(svg), { density: RENDER_DENSITY }).resize({ width });
  await (fileName.endsWith('.webp') ? image.webp({ quality: 92 }) : image).toFile(`assets/images/${fileName}`);
}

const coverFileNames = (await readdir('assets/art')).filter((fileName) => fileName !== 'logo.svg');
for (const fileName of coverFileNames) {
  await renderImage(await readFile(`assets/art/${fileName}`, 'utf8'), 1600, fileName.replace('.svg', '.webp'));
}

const logo = await readFile('assets/art/logo.svg', 'utf8');
const transparentLogo = logo.replace(/<rect width="100"[^>]*>/, '');
await renderImage(logo, 1024, 'icon.png');
await renderImage(logo, 192, 'logo.png');
await renderImage(transparentLogo, 1024, 'splash-icon.png');
// Android masks an adaptive icon to its central 61%.
await renderImage(transparentLogo.replace('0 0 100 100', '-22 -22 144 144'), 1024, 'adaptive-icon.png');
// Android draws a notification icon from its alpha channel.
await renderImage(
  transparentLogo.replaceAll('#E9B949', '#fff').replace('0 0 100 100', '12 12 76 76'),
  96,
  'notification-icon.png',
);

const MARKER_WIDTH = 44;
const MARKER_OUTLINE = 'M22 50 14.5 39.45A19 19 0 1 1 29.5 39.45Z';
const FLAG_GLYPH = 'M14.5 12H31l-3.5 5.5L31 23H17v9h-2.5Z';
const PERSON_GLYPH = 'M22 11.5a5 5 0 1 1 0 10 5 5 0 0 1 0-10ZM13 31c0-5 4-7.5 9-7.5s9 2.5 9 7.5Z';
const MARKER_GLYPHS: [kind: keyof typeof PIN_COLORS, glyph: string][] = [
  ['staff', FLAG_GLYPH],
  ['staleStaff', FLAG_GLYPH],
  ['pilgrim', PERSON_GLYPH],
  ['stalePilgrim', PERSON_GLYPH],
  ['alert', 'M19.5 11h5l-.8 14h-3.4ZM22 27.5a2.7 2.7 0 1 1 0 5.4 2.7 2.7 0 0 1 0-5.4Z'],
  ['hotel', 'M11 14h2.5v9.5H22V17h7a4 4 0 0 1 4 4v9h-2.5v-3h-17v3H11ZM17.7 16.5a3 3 0 1 1 0 6 3 3 0 0 1 0-6Z'],
  ['dropped', 'M22 15a7 7 0 1 1 0 14 7 7 0 0 1 0-14Z'],
];

for (const [kind, glyph] of MARKER_GLYPHS) {
  const marker = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MARKER_WIDTH} 52">
    <path d="${MARKER_OUTLINE}" fill="${PIN_COLORS[kind]}" stroke="#fff" stroke-width="3" stroke-linejoin="round"/>
    <path d="${glyph}" fill="#fff"/>
  </svg>`;
  // Google Maps draws a marker at its pixel size, so each screen density needs its own image.
  await renderImage(marker, MARKER_WIDTH, `markers/${kind}.png`);
  await renderImage(marker, MARKER_WIDTH * 2, `markers/${kind}@2x.png`);
  await renderImage(marker, MARKER_WIDTH * 3, `markers/${kind}@3x.png`);
}
