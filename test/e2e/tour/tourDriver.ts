import type { Locator, Page } from '@playwright/test';
import type { AppDriver } from '../../../scripts/appDriver';

const TAP_INTERVALS_MS = [100, 190, 280];

export interface TourContext {
  /** Each of its taps is a double tap. */
  app: Awaited<ReturnType<typeof createDoubleTapDriver>>;
  page: Page;
  /** Waits until `expectedText` is visible, then checks the screen. */
  auditScreen: (expectedText: string | RegExp) => Promise<void>;
}

export async function createDoubleTapDriver(app: AppDriver, page: Page) {
  const devTools = await page.context().newCDPSession(page);
  let tapCount = 0;

  /** The events carry their own time, so that a slow machine does not separate the two taps. */
  const sendTap = (x: number, y: number, timeMs: number) =>
    Promise.all(
      (['mousePressed', 'mouseReleased'] as const).map((type) =>
        devTools.send('Input.dispatchMouseEvent', {
          type,
          x,
          y,
          button: 'left',
          clickCount: 1,
          timestamp: timeMs / 1000,
        }),
      ),
    );

  async function tapTwice(locator: Locator) {
    await app.getElement('tap-overlay').first().waitFor({ state: 'hidden' });
    await locator.click({ trial: true });
    const { x, y, width, height } = (await locator.boundingBox())!;
    const intervalMs = TAP_INTERVALS_MS[tapCount++ % TAP_INTERVALS_MS.length];
    const startMs = Date.now();
    await Promise.all(
      [0, intervalMs].map(async (delayMs) => {
        await new Promise((resolve) => setTimeout(resolve, delayMs));
        await sendTap(x + width / 2, y + height / 2, startMs + delayMs);
      }),
    );
  }

  return {
    ...app,
    tapTwice,
    tapButton: (name: string) => tapTwice(app.getButton(name)),
    tapElement: (testId: string) => tapTwice(app.getElement(testId).first()),
  };
}
