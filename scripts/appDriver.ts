import type { Page } from '@playwright/test';
import type { SimulatorOptions } from '../dev/simulator/options';

export type AppDriver = ReturnType<typeof createAppDriver>;

/** The steps that browser tests, benchmarks and the screenshot script share. */
export function createAppDriver(page: Page) {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  /** Covered screens stay in the document, so every lookup is limited to visible elements. */
  const getElement = (testId: string) => page.getByTestId(testId).filter({ visible: true });
  const getText = (text: string | RegExp) => page.getByText(text).filter({ visible: true });

  async function open(options: Partial<SimulatorOptions> = {}) {
    await page.goto(`/?panel=off&options=${encodeURIComponent(JSON.stringify(options))}`);
    await page.getByRole('heading').first().waitFor();
  }

  return {
    getButton,
    getElement,
    getText,
    tapButton: (name: string) => getButton(name).click(),
    tapElement: (testId: string) => getElement(testId).first().click(),
    /** Loads the app. Calling it again restarts the app with its database and controller intact. */
    open,
    /** Loads the app, links the simulated controller and waits for the Dashboard. */
    async openConnected(options?: Partial<SimulatorOptions>) {
      await open(options);
      await getButton('Scan').click();
      await getElement('device-row').first().click();
      await getElement('value-rpm').filter({ hasText: /\d/ }).waitFor();
    },
    /** Taps the button that opens the file picker, and picks a file that holds `content`. */
    async pickFile(buttonName: string, fileName: string, content: string | Uint8Array) {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        getButton(buttonName).click(),
      ]);
      const buffer = Buffer.from(content);
      await fileChooser.setFiles({ name: fileName, mimeType: 'application/octet-stream', buffer });
    },
    setOptions: (options: Partial<SimulatorOptions>) =>
      page.evaluate((changes) => simulator.setOptions(changes), options),
    getSimulatorState: () => page.evaluate(() => simulator.getState()),
    getCommandLog: () => page.evaluate(() => simulator.getCommandLog()),
  };
}
