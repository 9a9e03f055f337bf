import compact from 'lodash/compact';
import type { ChannelKey } from '../../../domain/ecu/telemetry';
import type { ChartModel } from './chartContext';

/** The width of the value axis, to the left of every plot. */
export const VALUE_AXIS_WIDTH = 34;

export interface Panel {
  channelKeys: [ChannelKey, ...ChannelKey[]];
  /** The plot's share of the height. */
  flex: number;
  /** Both ends of the axis are multiples of this, in stored units. */
  axisStep: number;
}

export const PANELS: Panel[] = [
  { channelKeys: ['rpm'], flex: 1, axisStep: 1000 },
  { channelKeys: ['tpsPct'], flex: 1, axisStep: 20 },
  { channelKeys: ['afr'], flex: 1.7, axisStep: 1 },
  { channelKeys: ['coolantC', 'intakeC'], flex: 0.75, axisStep: 10 },
];

export interface ValueRange {
  min: number;
  max: number;
}

export const isMixturePanel = ({ channelKeys }: Panel) => channelKeys.includes('afr');

export function roundOutward(values: number[], step: number): ValueRange {
  const min = Math.floor(Math.min(...values) / step) * step;
  return { min, max: Math.max(min + step, Math.ceil(Math.max(...values) / step) * step) };
}

/** The same at every zoom, so that a height means one value throughout a ride. Null without data. */
export function getAxisRange(
  panel: Panel,
  { summary: { channels, fuelledAfr }, getTargetAfr }: ChartModel,
): ValueRange | null {
  const statistics = compact(panel.channelKeys.map((channelKey) => channels[channelKey]));
  if (statistics.length === 0) return null;

  const isMixture = isMixturePanel(panel);
  const ranges = isMixture && fuelledAfr ? [fuelledAfr] : statistics;
  const targets = isMixture ? compact([0, 25, 50, 75, 100].map(getTargetAfr)) : [];
  const values = [...ranges.flatMap(({ min, max }) => [min, max]), ...targets];
  return roundOutward(values, panel.axisStep);
}
