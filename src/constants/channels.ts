import type { UnitPreferences } from '../domain/preferences/preferences';
import type { ChannelKey } from '../domain/ecu/telemetry';
import {
  MIXTURE_UNITS,
  PERCENT_UNIT,
  RPM_UNIT,
  TEMPERATURE_UNITS,
  type DisplayUnit,
} from '../domain/display/units';
import type { Tone } from '../theme/palette';

interface Channel {
  label: string;
  icon: string;
  tone: Tone;
  getUnit: (preferences: UnitPreferences) => DisplayUnit;
}

const getTemperatureUnit = ({ tempUnit }: UnitPreferences) => TEMPERATURE_UNITS[tempUnit];

/** Feeds the gauges, charts and statistics. */
export const CHANNELS: Record<ChannelKey, Channel> = {
  rpm: { label: 'RPM', icon: 'tachometer-alt', tone: 'accent', getUnit: () => RPM_UNIT },
  tpsPct: { label: 'Throttle', icon: 'sliders-h', tone: 'live', getUnit: () => PERCENT_UNIT },
  afr: {
    label: 'Mixture',
    icon: 'burn',
    tone: 'warning',
    getUnit: ({ afrMode }) => MIXTURE_UNITS[afrMode],
  },
  coolantC: {
    label: 'Coolant',
    icon: 'thermometer-half',
    tone: 'danger',
    getUnit: getTemperatureUnit,
  },
  intakeC: { label: 'Intake', icon: 'wind', tone: 'lessFuel', getUnit: getTemperatureUnit },
};
