import { expect, test } from './fixtures';
import { listScreenProblems } from './screenAudit';
import { TOUR_SECTIONS } from './tourSections';

const LAYOUTS = [
  { appearance: 'Dark', viewport: { width: 360, height: 640 } },
  { appearance: 'Light', viewport: { width: 844, height: 390 } },
];

for (const { appearance, viewport } of LAYOUTS) {
  test.describe(`${appearance} at ${viewport.width} x ${viewport.height}`, () => {
    test.use({ viewport });

    for (const [sectionName, runSection] of Object.entries(TOUR_SECTIONS)) {
      test(`the ${sectionName} screens are accessible and fit, with no console output and no request beyond the app's own files`, async ({
        app,
        page,
      }) => {
        await app.open();
        await app.tapElement('nav-settings');
        await page.getByRole('radio', { name: appearance }).click();
        await page.getByRole('radio', { name: appearance, checked: true }).waitFor();

        async function auditScreen(expectedText) {
          await app.getText(expectedText).first().waitFor();
          expect.soft(await listScreenProblems(page), `problems at "${expectedText}"`).toEqual([]);
        }

        await runSection({ app, page, auditScreen });
      });
    }
  });
}

test('the audit reports each kind of problem', async ({ app, page }) => {
  await app.open();
  await page.locator('body').evaluate((body) =>
    body.insertAdjacentHTML(
      'beforeend',
      `<div style="position: fixed; top: 0; width: 100%; overflow: hidden">
        <button style="width: 44px; height: 44px"></button>
        <button style="width: 44px; height: 43px">A</button>
        <div tabindex="0" style="cursor: pointer; width: 44px; height: 44px"></div>
        <input aria-label="B" style="width: 999px; height: 44px">
      </div>`,
    ),
  );

  expect(await listScreenProblems(page)).toEqual([
    expect.stringContaining('button-name'),
    'control: role button, name "", size 44 x 44',
    'control: role button, name "A", size 44 x 43',
    'control: role none, name "", size 44 x 44',
    expect.stringContaining('overflow'),
  ]);
});
