import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** Playwright launch options for the Chromium in `CHROMIUM_PATH`, or else on `PATH`. */
export function getChromiumLaunchOptions() {
  const executablePath =
    (process.env.CHROMIUM_PATH as string | undefined) ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`none of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
