export const SAMPLE_RATES_HZ = [5, 10, 20] as const;

export interface UnitPreferences {
  tempUnit: 'celsius' | 'fahrenheit';
  afrMode: 'afr' | 'lambda';
}

export interface Preferences extends UnitPreferences {
  sampleRateHz: (typeof SAMPLE_RATES_HZ)[number];
  appearance: 'dark' | 'light' | 'system';
  /** The BLE id to reconnect to. */
  linkedDeviceId: string | null;
  /** The serial that the linked controller reported, under which its data is stored. */
  linkedSerial: string | null;
  isAlertSoundEnabled: boolean;
  lastBackupAt: string | null;
}

export const DEFAULT_PREFERENCES: Preferences = {
  tempUnit: 'celsius',
  afrMode: 'afr',
  sampleRateHz: 10,
  appearance: 'dark',
  linkedDeviceId: null,
  linkedSerial: null,
  isAlertSoundEnabled: true,
  lastBackupAt: null,
};
