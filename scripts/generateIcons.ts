import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { getChromiumLaunchOptions } from './getChromiumLaunchOptions';

// Android masks adaptive and splash icons to a circle, which limits their logoScale.
const ICONS = [
  { name: 'icon', size: 1024, logoScale: 0.62, isOpaque: true, isMonochrome: false },
  { name: 'adaptive-icon', size: 1024, logoScale: 0.44, isOpaque: false, isMonochrome: false },
  { name: 'monochrome-icon', size: 1024, logoScale: 0.44, isOpaque: false, isMonochrome: true },
  { name: 'notification-icon', size: 96, logoScale: 0.92, isOpaque: false, isMonochrome: true },
  { name: 'splash', size: 1024, logoScale: 0.6, isOpaque: false, isMonochrome: false },
];

// Takes alpha from the green channel: white and green become white, black becomes transparent.
const MONOCHROME_FILTER = `<svg width="0" height="0" style="position:absolute"><filter id="monochrome">
  <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  0 1.4 0 1 -1"/></filter></svg>`;

async function generateIcons(): Promise<void> {
  const logoSvg = readFileSync('assets/images/logo.svg', 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { name, size, logoScale, isOpaque, isMonochrome } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const background = isOpaque ? 'black' : 'transparent';
    const filter = isMonochrome ? 'url(#monochrome)' : 'none';
    await page.setContent(`
      <body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
        ${MONOCHROME_FILTER}
        <div style="display:grid;width:${size * logoScale}px;filter:${filter}">${logoSvg}</div>
      </body>`);
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: !isOpaque });
  }
  await browser.close();
}

void generateIcons();
