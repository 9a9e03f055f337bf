export type BackgroundOperation = 'recording' | 'firmwareUpdate';

/** Keeps the app receiving frames while the screen is locked. */
export interface BackgroundTask {
  /** False on iOS, which wakes a background app for Bluetooth events but not for timers. */
  canRunTimers: boolean;
  /** Must be called in the foreground. */
  start: (operation: BackgroundOperation) => Promise<void>;
  stop: () => Promise<void>;
}
