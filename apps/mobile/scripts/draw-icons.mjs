// Renders the PNGs in assets/ and public/ from the mark that BrandMark.tsx draws.
import { fileURLToPath, URL } from 'node:url';
import { chromium } from '@playwright/test';
import { findChromium } from '../../../scripts/programs.js';

const decks = (color) => `
  <mask id="cut">
    <rect width="72" height="72" fill="#fff"/>
    <circle cx="21.5" cy="25.5" r="2.8"/><circle cx="21.5" cy="46.5" r="2.8"/>
    <path d="M46 20.5 33 38.5h7.5L38 51.5l13-18h-7.5z" stroke="#000" stroke-width="1.5" stroke-linejoin="round"/>
  </mask>
  <g mask="url(#cut)" fill="${color}">
    <rect x="13" y="17" width="46" height="17" rx="6"/><rect x="13" y="38" width="46" height="17" rx="6"/>
  </g>`;
const tile = (corner) =>
  `<rect width="72" height="72" rx="${corner}" fill="#FFD500"/>${decks('#1C1C1E')}`;

const pictures = {
  icon: { size: 1024, art: tile(0) },
  'icon-192': { size: 192, art: tile(0), folder: 'public' },
  'icon-512': { size: 512, art: tile(0), folder: 'public' },
  splash: { size: 512, art: tile(22) },
  favicon: { size: 96, art: tile(22) },
  // Launchers crop to the middle two thirds.
  'adaptive-icon': { size: 1024, art: decks('#1C1C1E'), box: '-20 -20 112 112' },
  'notification-icon': { size: 96, art: decks('#fff'), box: '10 10 52 52' },
};

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const [name, { size, art, box = '0 0 72 72', folder = 'assets' }] of Object.entries(
  pictures,
)) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<svg viewBox="${box}" style="position:fixed;inset:0">${art}</svg>`);
  const path = fileURLToPath(new URL(`../${folder}/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
