export const SAMPLE_RATES_HZ = [5, 10, 20] as const;

export interface UnitPreferences {
  tempUnit: 'celsius' | 'fahrenheit';
  afrMode: 'afr' | 'lambda';
}

export interface Preferences extends UnitPreferences {
  sampleRateHz: (typeof SAMPLE_RATES_HZ)[number];
  appearance: 'dark' | 'light' | 'system';
  linkedDeviceId: string | null;
}

export const DEFAULT_PREFERENCES: Preferences = {
  tempUnit: 'celsius',
  afrMode: 'afr',
  sampleRateHz: 10,
  appearance: 'dark',
  linkedDeviceId: null,
};
