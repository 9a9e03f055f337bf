import { formatDateTime, formatPreciseDuration } from '../../utils/format';
import { interpolateTrim } from '../fuelMap/interpolation';
import { getChannelValue, type Sample, type Session } from './session';
import type { TargetLookup } from './targetLookup';

type Column = [name: string, unit: string, getValue: (sample: Sample) => number | null];

const formatMarker = (t: number, index: number) =>
  `MARK ${String(index + 1).padStart(3, '0')} - Manual - ${formatPreciseDuration(t)}\n`;

/** Formats a session as an MSL log. `formatRows` takes the pages of samples in time order. */
export function createMslFormatter(
  { name, startedAt, trimTable }: Session,
  markerTimesMs: number[],
  getTargetAfr: TargetLookup,
) {
  function getTrim({ rpm, tpsPct }: Sample) {
    if (!trimTable || rpm === null || tpsPct === null) return null;
    return Math.round(interpolateTrim(trimTable, rpm, tpsPct) * 10) / 10;
  }

  // Log viewers recognise a channel by these names.
  const columns: Column[] = [
    ['Time', 's', ({ t }) => t / 1000],
    ['RPM', 'rpm', ({ rpm }) => rpm],
    ['TPS', '%', ({ tpsPct }) => tpsPct],
    ['AFR', 'AFR', (sample) => getChannelValue(sample, 'afr')],
    ['AFR Target', 'AFR', ({ tpsPct }) => getTargetAfr(tpsPct)],
    ['Map Trim', '%', getTrim],
    ['CLT', '°C', ({ coolantC }) => coolantC],
    ['IAT', '°C', ({ intakeC }) => intakeC],
    ['Battery V', 'V', ({ batteryV }) => batteryV],
  ];
  const headerLines = [
    `"Mainjet: ${name.replace(/["\s]+/g, ' ').trim()}"`,
    `"Capture Date: ${formatDateTime(startedAt)}"`,
    columns.map(([columnName]) => columnName).join('\t'),
    columns.map(([, unit]) => unit).join('\t'),
  ];
  const getters = columns.map(([, , getValue]) => getValue);
  let markerIndex = 0;

  function formatMarkersBefore(endMs: number) {
    let text = '';
    for (let t = markerTimesMs[markerIndex]; t !== undefined && t < endMs;) {
      text += formatMarker(t, markerIndex);
      t = markerTimesMs[++markerIndex];
    }
    return text;
  }

  /** `join` writes null as an empty field. */
  const formatRow = (sample: Sample) =>
    `${formatMarkersBefore(sample.t)}${getters.map((getValue) => getValue(sample)).join('\t')}\n`;

  return {
    header: `${headerLines.join('\n')}\n`,
    formatRows: (samples: Sample[]) => samples.map(formatRow).join(''),
    formatFooter: () => formatMarkersBefore(Infinity),
  };
}
