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
  tone: Tone;
  getUnit: (preferences: UnitPreferences) => DisplayUnit;
}

const getTemperatureUnit = ({ tempUnit }: UnitPreferences) => TEMPERATURE_UNITS[tempUnit];

/** Feeds the gauges, charts and statistics. */
export const CHANNELS: Record<ChannelKey, Channel> = {
  rpm: { label: 'RPM', tone: 'accent', getUnit: () => RPM_UNIT },
  tpsPct: { label: 'Throttle', tone: 'live', getUnit: () => PERCENT_UNIT },
  afr: {
    label: 'Mixture',
    tone: 'warning',
    getUnit: ({ afrMode }) => MIXTURE_UNITS[afrMode],
  },
  coolantC: {
    label: 'Coolant',
    tone: 'danger',
    getUnit: getTemperatureUnit,
  },
  intakeC: { label: 'Intake', tone: 'lessFuel', getUnit: getTemperatureUnit },
};
