import { expect, test } from '../fixtures';
import { tourConnection, tourFirmware, tourThrottle } from './controllerSections';
import { tourEditor, tourHistory, tourImport } from './mapSections';
import { listScreenProblems } from './screenAudit';
import { tourSessions, tourTuning } from './sessionSections';
import { createDoubleTapDriver } from './tourDriver';

/** Together they open every screen and every kind of dialog. Each starts with no stored data. */
const SECTIONS = {
  connection: tourConnection,
  throttle: tourThrottle,
  firmware: tourFirmware,
  editor: tourEditor,
  history: tourHistory,
  import: tourImport,
  session: tourSessions,
  tuning: tourTuning,
};

const LAYOUTS = [
  { appearance: 'Dark', viewport: { width: 360, height: 640 } },
  { appearance: 'Light', viewport: { width: 640, height: 360 } },
];

for (const { appearance, viewport } of LAYOUTS) {
  test.describe(`${appearance} at ${viewport.width} x ${viewport.height}`, () => {
    test.use({ viewport });

    for (const [sectionName, runSection] of Object.entries(SECTIONS)) {
      test(`the ${sectionName} screens are accessible, fit, and take a double tap as one tap`, async ({
        app,
        page,
      }) => {
        test.slow();
        await app.open();
        await app.tapElement('nav-settings');
        await page.getByRole('radio', { name: appearance }).click();
        await page.getByRole('radio', { name: appearance, checked: true }).waitFor();

        async function auditScreen(expectedText) {
          await app.getText(expectedText).first().waitFor();
          expect.soft(await listScreenProblems(page), `problems at "${expectedText}"`).toEqual([]);
        }

        await runSection({ app: await createDoubleTapDriver(app, page), page, auditScreen });
      });
    }
  });
}

test('the audit reports each kind of problem', async ({ app, page }) => {
  await app.open();
  await page.locator('body').evaluate((body) =>
    body.insertAdjacentHTML(
      'beforeend',
      `<div style="position: fixed; top: 0; width: 100%; overflow: hidden; background: white">
        <button style="width: 44px; height: 44px"></button>
        <button style="width: 44px; height: 43px">A</button>
        <div tabindex="0" style="cursor: pointer; width: 44px; height: 44px"></div>
        <input aria-label="B" style="width: 999px; height: 44px">
        <input aria-label="C" value="-1234567.5" style="width: 44px; height: 44px">
        <div style="height: 8px; overflow: hidden"><div dir="auto">D</div></div>
        <div role="button" aria-label="Record" style="margin-top: 999px; height: 44px"></div>
      </div>`,
    ),
  );

  expect(await listScreenProblems(page)).toEqual([
    expect.stringContaining('button-name'),
    'control: role button, name "", size 44 x 44',
    'control: role button, name "A", size 44 x 43',
    'control: role none, name "", size 44 x 44',
    expect.stringContaining('overflow'),
    'clipped text: "-1234567.5"',
    'clipped text: "D"',
    'main action out of view: Record',
  ]);
});
