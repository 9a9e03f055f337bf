import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import sirv from 'sirv';
import { getChromiumLaunchOptions } from './chromium';

/** Serves `dev/dist` on a free loopback port and runs `task` on a phone-sized page. */
export async function runInBrowser<Result>(
  contextOptions: BrowserContextOptions,
  task: (page: Page) => Promise<Result>,
): Promise<Result> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const server = createServer(sirv('dev/dist')).listen(0, '127.0.0.1');
  try {
    await once(server, 'listening');
    const page = await browser.newPage({
      baseURL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      viewport: { width: 390, height: 844 },
      ...contextOptions,
    });
    // tsx wraps named functions in calls to `__name`, also inside the callbacks of `page.evaluate`.
    await page.addInitScript('globalThis.__name = (target) => target');
    return await task(page);
  } finally {
    await browser.close();
    server.close();
  }
}
