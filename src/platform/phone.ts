export interface BatteryStatus {
  /** From 0 to 1; null if the phone does not report it. */
  chargeFraction: number | null;
  isCharging: boolean;
}

export type HapticPattern = 'success' | 'rejection';

export interface Phone {
  appVersion: string;
  getBatteryStatus: () => Promise<BatteryStatus>;
  playHaptic: (pattern: HapticPattern) => void;
  /** Keeps the screen on until the returned function is called. Overlapping calls are independent. */
  keepScreenAwake: () => () => void;
}
