/** Renders assets/images from the SVG sources in assets/art. */
import { readdir, readFile } from 'node:fs/promises';

import sharp from 'sharp';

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
