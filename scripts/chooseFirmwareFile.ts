import type { Page } from '@playwright/test';
import { createAppDriver } from './appDriver';

/** On the Firmware screen, picks a file that holds `bytes`. */
export async function chooseFirmwareFile(page: Page, bytes: Uint8Array, name = 'firmware.bin') {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    createAppDriver(page).tapButton('Choose file'),
  ]);
  const buffer = Buffer.from(bytes);
  await fileChooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
}
