export type AlertName = 'leanUnderLoad' | 'coolantHot' | 'dataLost' | 'recordingStopped' | 'mark';

export interface AlertPlayer {
  /**
   * Starts the alert's tone and vibration: also with the screen locked, over other audio and with
   * the silent switch on. Rejects if the system refuses the tone.
   */
  play: (alert: AlertName) => Promise<void>;
}
