// Renders the committed icons from the brand mark. Run it after changing brandMarkShape.json.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

import { findChromium } from '../e2e/support/findChromium.js';

const ROOT_URL = new URL('../', import.meta.url);
const { viewBoxSize, cornerRadius, tileColor, glyphPaths } = JSON.parse(
  await readFile(new URL('components/artwork/brandMarkShape.json', ROOT_URL), 'utf8'),
);

// Android shows the central 72 dp of a 108 dp adaptive icon.
const ADAPTIVE_GLYPH_SCALE = 72 / 108;
// A maskable icon is safe inside a circle whose diameter is 80% of its side.
const MASKABLE_GLYPH_SCALE = 0.8;

// `tile` is 'square' where the platform applies its own mask and requires an opaque image.
const ICONS = [
  { path: 'assets/icon.png', sizePx: 1024, tile: 'square' },
  {
    path: 'assets/adaptive-icon.png',
    sizePx: 1024,
    tile: 'none',
    glyphScale: ADAPTIVE_GLYPH_SCALE,
  },
  {
    path: 'assets/monochrome-icon.png',
    sizePx: 1024,
    tile: 'none',
    glyphScale: ADAPTIVE_GLYPH_SCALE,
    glyphColor: '#FFFFFF',
  },
  { path: 'assets/splash-icon.png', sizePx: 512, tile: 'rounded' },
  { path: 'assets/favicon.png', sizePx: 96, tile: 'rounded' },
  { path: 'public/icons/icon-192.png', sizePx: 192, tile: 'rounded' },
  { path: 'public/icons/icon-512.png', sizePx: 512, tile: 'rounded' },
  {
    path: 'public/icons/maskable-512.png',
    sizePx: 512,
    tile: 'square',
    glyphScale: MASKABLE_GLYPH_SCALE,
  },
  { path: 'public/icons/apple-touch-icon.png', sizePx: 180, tile: 'square' },
];

function createIconSvg({ tile, glyphScale = 1, glyphColor }) {
  const radius = tile === 'rounded' ? cornerRadius : 0;
  const offset = (viewBoxSize * (1 - glyphScale)) / 2;
  const glyph = glyphPaths.map(({ d, fill }) => `<path d="${d}" fill="${glyphColor ?? fill}"/>`);
  return `
    <svg viewBox="0 0 ${viewBoxSize} ${viewBoxSize}" style="position: fixed; inset: 0">
      <rect width="100%" height="100%" rx="${radius}" fill="${tile === 'none' ? 'none' : tileColor}"/>
      <g transform="translate(${offset} ${offset}) scale(${glyphScale})">${glyph.join('')}</g>
    </svg>`;
}

const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
    await page.setContent(createIconSvg(icon));
    await page.screenshot({
      path: fileURLToPath(new URL(icon.path, ROOT_URL)),
      omitBackground: icon.tile !== 'square',
    });
    console.log(`Rendered ${icon.path}`);
  }
} finally {
  await browser.close();
}
