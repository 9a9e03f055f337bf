import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import sirv from 'sirv';
import { getChromiumLaunchOptions } from './chromium';

export interface BrowserOptions extends BrowserContextOptions {
  /** Without a profile on disk, every access to a database page is a call to another process. */
  hasDiskProfile?: boolean;
}

async function launchContext({ hasDiskProfile, ...contextOptions }: BrowserOptions) {
  const launchOptions = getChromiumLaunchOptions();
  // An empty path selects a temporary directory.
  return hasDiskProfile
    ? chromium.launchPersistentContext('', { ...launchOptions, ...contextOptions })
    : (await chromium.launch(launchOptions)).newContext(contextOptions);
}

/** Serves `dev/dist` on a free loopback port and runs `task` on a phone-sized page. */
export async function runInBrowser<Result>(
  options: BrowserOptions,
  task: (page: Page) => Promise<Result>,
): Promise<Result> {
  // Without `maxAge`, the age of the export decides whether a reload reuses the compiled bundle.
  const server = createServer(sirv('dev/dist', { maxAge: 3600 }))
    .listen(0, '127.0.0.1')
    .unref();
  await once(server, 'listening');
  const context = await launchContext({
    baseURL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    viewport: { width: 390, height: 844 },
    ...options,
  });
  try {
    const page = await context.newPage();
    // tsx wraps named functions in calls to `__name`, also inside the callbacks of `page.evaluate`.
    await page.addInitScript('globalThis.__name = (target) => target');
    return await task(page);
  } finally {
    await context.browser()?.close();
    server.close();
  }
}
