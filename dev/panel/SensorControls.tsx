import omit from 'lodash/omit';
import { Fragment } from 'react';
import { SwitchRow } from '../../src/components/controls/SwitchRow';
import { THROTTLE_SENSOR_RANGE, type SensorReadings } from '../simulator/options';
import { Slider } from './Slider';

const { closedRaw, openRaw } = THROTTLE_SENSOR_RANGE;

const SENSORS = [
  { name: 'tpsRaw', label: 'Throttle counts', min: closedRaw, max: openRaw, step: 1 },
  { name: 'rpm', label: 'RPM', min: 0, max: 12_000, step: 100 },
  { name: 'afr', label: 'AFR', min: 10, max: 20, step: 0.5 },
  { name: 'coolantC', label: 'Coolant °C', min: 20, max: 125, step: 1 },
] as const;

interface SensorControlsProps {
  overrides: Partial<SensorReadings>;
  onChange: (overrides: Partial<SensorReadings>) => void;
}

/** A switch for each sensor override. The throttle's slider is always shown, for the wizard. */
export function SensorControls({ overrides, onChange }: SensorControlsProps) {
  return SENSORS.map(({ name, ...scale }) => {
    const value = overrides[name];
    const isOverridden = typeof value === 'number';
    const setOverride = (newValue: number) => onChange({ ...overrides, [name]: newValue });
    return (
      <Fragment key={name}>
        <SwitchRow
          label={`Hold ${scale.label}${isOverridden ? `: ${value}` : ''}`}
          isOn={isOverridden}
          onChange={(isOn) => (isOn ? setOverride(scale.min) : onChange(omit(overrides, name)))}
        />
        {(isOverridden || name === 'tpsRaw') && (
          <Slider {...scale} value={value ?? scale.min} onChange={setOverride} />
        )}
      </Fragment>
    );
  });
}
