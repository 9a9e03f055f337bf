import { AppText } from '../../components/text/AppText';
import { SectionCard } from '../../components/layout/SectionCard';
import { SAMPLE_RATES_HZ } from '../../domain/preferences/preferences';
import { PreferenceControl } from './PreferenceControl';
import { WarningsCard } from './WarningsCard';

export function PreferenceCards() {
  return (
    <>
      <SectionCard title="Display">
        <PreferenceControl
          name="tempUnit"
          label="Temperature"
          options={[
            { value: 'celsius', label: '°C' },
            { value: 'fahrenheit', label: '°F' },
          ]}
        />
        <PreferenceControl
          name="afrMode"
          label="Mixture"
          options={[
            { value: 'afr', label: 'AFR' },
            { value: 'lambda', label: 'Lambda' },
          ]}
        />
        <PreferenceControl
          name="appearance"
          label="Appearance"
          options={[
            { value: 'dark', label: 'Dark' },
            { value: 'light', label: 'Light' },
            { value: 'system', label: 'System' },
          ]}
        />
      </SectionCard>
      <SectionCard title="Rides">
        <PreferenceControl
          name="sampleRateHz"
          label="Sample rate"
          options={SAMPLE_RATES_HZ.map((value) => ({ value, label: `${value} Hz` }))}
        />
        <AppText variant="caption" tone="secondary">
          Readings saved each second. A ride keeps the rate that it started with.
        </AppText>
      </SectionCard>
      <WarningsCard />
    </>
  );
}
