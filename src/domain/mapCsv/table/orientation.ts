import sortBy from 'lodash/sortBy';
import { formatRange } from '../../../utils/format';
import { getElement } from '../../../utils/getElement';
import { acceptInput, rejectInput, type InputResult } from '../../input/inputResult';
import {
  hasPercentUnit,
  isPlausibleRpm,
  isPlausibleTps,
  listNumbers,
  listRpmValues,
  type SheetAxis,
} from './axisValues';
import { MIN_RUNNING_RPM } from '../../engine/engineConstants';

const THOUSANDS_PATTERN = /[x×*/(]\s*1[,. ]?000(?!\d)|1000s|thousand|krpm/i;
const HUNDREDS_PATTERN = /[x×*/(]\s*100(?![\d%])|100s|hundred/i;
/** A caption has no digits, unlike a note such as "Baro 101 kPa". U+FFFD is a Latin-1 degree sign. */
const OTHER_UNIT_PATTERN =
  /^\D*(kpa|mbar|\bpsi\b|inhg|manifold pressure|\biap\b|\bvolt|[([]m?v[)\]]|°(?![cf])|([([]|tps ?|throttle ?)\uFFFD(?![a-z])|\bdeg(rees)?\b)\D*$/i;
/** "Load" or "MAP" as the whole name of an axis. */
const LOAD_AXIS_PATTERN =
  /(^|[/\\]|RPM\W+|vs\.? )\s*(([Ee]ngine ?|[Ff]uel ?)?[Ll]oad|LOAD|MAP)[\s(%)]*($|[/\\]|\W+RPM)/;

interface Orientation {
  rpmAxis: SheetAxis;
  tpsAxis: SheetAxis;
  rpmScaleExponent: number;
}

/** By the median, so that one mistyped breakpoint does not transpose the table. */
function resemblesRpm(axis: SheetAxis, scaleExponent: number): boolean {
  const values = sortBy(listRpmValues(axis, scaleExponent));
  return (
    !hasPercentUnit(axis) && getElement(values, Math.floor(values.length / 2)) >= MIN_RUNNING_RPM
  );
}

function findScaleExponent(captions: string[]): number {
  const rpmCaptions = captions.filter((caption) => /rpm|\/min/i.test(caption)).join('\n');
  if (THOUSANDS_PATTERN.test(rpmCaptions)) return 3;
  return HUNDREDS_PATTERN.test(rpmCaptions) ? 2 : 0;
}

/** Decides by the values which axis is RPM. A corner such as "RPM/TPS" is written in either order. */
export function findOrientation(
  topAxis: SheetAxis,
  leftAxis: SheetAxis,
  captions: string[],
): InputResult<Orientation> {
  const loadCaption = captions.find(
    (caption) => OTHER_UNIT_PATTERN.test(caption) || LOAD_AXIS_PATTERN.test(caption),
  );
  if (loadCaption) {
    return rejectInput(
      `An axis is labelled “${loadCaption}”, but a map goes by RPM and throttle in percent. If that axis is the throttle, write it from 0 to 100 and label it “TPS”.`,
    );
  }

  const isRpmInFull = resemblesRpm(topAxis, 0) || resemblesRpm(leftAxis, 0);
  const rpmScaleExponent = isRpmInFull ? 0 : findScaleExponent(captions);
  const candidates = [
    { rpmAxis: topAxis, tpsAxis: leftAxis, rpmScaleExponent },
    { rpmAxis: leftAxis, tpsAxis: topAxis, rpmScaleExponent },
  ].filter(({ rpmAxis }) => resemblesRpm(rpmAxis, rpmScaleExponent));
  const plausibleCandidates = candidates.filter(
    ({ rpmAxis, tpsAxis }) =>
      listRpmValues(rpmAxis, rpmScaleExponent).every(isPlausibleRpm) &&
      listNumbers(tpsAxis).every(isPlausibleTps),
  );
  // Reading the axes of an implausible candidate names the offending cell.
  const orientation = plausibleCandidates[0] ?? candidates[0];
  if (orientation && plausibleCandidates.length < 2) return acceptInput(orientation);
  return rejectInput(
    `It is not clear which axis is RPM: the top row has ${formatRange(listNumbers(topAxis))} and the left column ${formatRange(listNumbers(leftAxis))}. Write RPM in full, such as 5000, and throttle from 0 to 100.`,
  );
}
