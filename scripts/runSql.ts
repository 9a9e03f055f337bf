import { expect, type Page } from '@playwright/test';

/** Commits `sql` on the app's connection. The app sees the change after its next launch. */
export function runSql(page: Page, sql: string): Promise<void> {
  // BEGIN fails while the app has a transaction open, which a reload would roll back with `sql`.
  return expect(() =>
    page.evaluate(
      async (script) => (await appDependencies.openSqlConnection()).runScript(script),
      `begin; ${sql}; commit`,
    ),
  ).toPass({ timeout: 60_000 });
}
