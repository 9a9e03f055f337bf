import { readFileSync } from 'node:fs';
import { DARK_PALETTE } from '../src/theme/palette';
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from './chromium';

const ICONS = [
  { path: 'assets/icon.png', sizePx: 1024, logoPct: 74, background: DARK_PALETTE.background },
  // Android masks an adaptive icon to as little as the central 61 %.
  { path: 'assets/adaptive-icon.png', sizePx: 1024, logoPct: 52, background: 'transparent' },
  { path: 'assets/splash-icon.png', sizePx: 1024, logoPct: 100, background: 'transparent' },
  { path: 'dev/favicon.png', sizePx: 48, logoPct: 90, background: DARK_PALETTE.background },
];

async function renderIcons() {
  const logoSvg = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { path, sizePx, logoPct, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <div style="display: grid; width: ${logoPct}vw">${logoSvg}</div>
      </body>`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
