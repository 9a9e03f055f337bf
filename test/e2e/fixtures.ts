import { test as base, expect } from '@playwright/test';
import { createAppDriver, type AppDriver } from '../../scripts/appDriver';

/** Provides `app`. Fails any test that logs to the console or requests more than the app's files. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page, context, baseURL }, provide) => {
    const consoleProblems: string[] = [];
    const externalUrls: string[] = [];
    page.on('pageerror', (error) => consoleProblems.push(String(error.stack)));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) consoleProblems.push(message.text());
    });
    context.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) externalUrls.push(request.url());
    });

    await provide(createAppDriver(page));

    expect(consoleProblems).toEqual([]);
    expect(externalUrls).toEqual([]);
  },
});

export { expect };
