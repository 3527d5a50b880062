// Renders the app icon and the splash image from assets/mark.json.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from './chromium.mjs';

const ICON_SIZE = 1024;
const mark = JSON.parse(readFileSync('assets/mark.json', 'utf8'));
const { backgroundColor } = JSON.parse(readFileSync('app.json', 'utf8')).expo.android.adaptiveIcon;

// An adaptive icon is cropped to its central two thirds, so it needs more padding.
const ICONS = [
  { path: 'assets/images/icon.png', padding: 20, background: backgroundColor },
  { path: 'assets/images/adaptive-icon.png', padding: 50, background: 'transparent' },
];

function buildSvg({ padding, background }) {
  const side = 100 + 2 * padding;
  return `<svg viewBox="${-padding} ${-padding} ${side} ${side}" style="position: fixed; inset: 0; background: ${background}">
    <g transform="${mark.transform}" fill="none" stroke="#fff" stroke-linecap="round" stroke-linejoin="round">
      ${mark.strokes.map(({ path, width }) => `<path d="${path}" stroke-width="${width}"/>`).join('')}
      <path d="${mark.ball.path}" fill="${mark.ball.color}" stroke="none"/>
    </g>
  </svg>`;
}

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
for (const icon of ICONS) {
  await page.setContent(buildSvg(icon));
  await page.screenshot({ path: icon.path, omitBackground: icon.background === 'transparent' });
}
await browser.close();
