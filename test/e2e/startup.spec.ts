import { readFile } from 'node:fs/promises';
import { expect, test } from './fixtures';
import { runSql } from '../../scripts/runSql';

test('starts on the Dashboard and connects by id once a controller is linked', async ({ app }) => {
  await app.openConnected();

  await app.open({ sensorOverrides: { rpm: 4200 } });

  await expect(app.getElement('value-rpm')).toHaveText('4200');
  await expect(app.getButton('Scan')).toBeHidden();
});

test('a database that cannot be migrated is exported, or kept beside a new one', async ({
  app,
  page,
}) => {
  async function downloadFile(buttonName: string) {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      app.tapButton(buttonName),
    ]);
    return readFile(await download.path(), 'latin1');
  }
  await app.openConnected();
  await runSql(page, 'pragma user_version = 2');
  await page.reload();
  await expect(app.getText('Could not open your data')).toBeVisible();
  expect(await downloadFile('Export data file')).toMatch(/^SQLite format 3.*MJ-2041/s);

  await app.tapButton('Start afresh');
  await app.tapElement('confirm-button');

  await expect(app.getButton('Scan')).toBeVisible();
  await app.tapElement('nav-settings');
  expect(await downloadFile('Export old data file')).toMatch(/^SQLite format 3.*MJ-2041/s);
  expect(await downloadFile('Export log')).toContain('no such table');
});
