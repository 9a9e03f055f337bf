import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import { rejectInput, type InputResult } from '../input/inputResult';
import { parseNumberInput, type NumberRule } from '../input/numberInput';
import type { SpoofSettings } from './spoofSettings';

export const MAX_CORRECTION_ROW_COUNT = 16;

export const SPOOF_RULES = {
  throttleCap: { min: 0, max: 99, decimalPlaces: 0 },
  rpm: { min: 0, max: 20_000, decimalPlaces: 0 },
  offsetPct: { min: -20, max: 20, decimalPlaces: 2 },
} satisfies Record<string, NumberRule>;

export interface CorrectionDraft {
  /** Stays the same when rows are removed or sorted. */
  id: number;
  rpmText: string;
  offsetText: string;
}

/** Spoof settings as the rider has typed them. */
export interface SpoofDraft {
  enabled: boolean;
  throttleCapText: string;
  rows: CorrectionDraft[];
}

interface ParsedCorrection {
  rpm: InputResult<number>;
  offsetPct: InputResult<number>;
}

export interface ParsedSpoofDraft {
  throttleCap: InputResult<number>;
  rows: ParsedCorrection[];
  /** The element of `rows` with the form's first error, unless that is in the throttle cap. */
  firstErrorRow: ParsedCorrection | undefined;
  /** With its rows sorted by RPM. Null if any field is invalid. */
  settings: SpoofSettings | null;
}

export function createSpoofDraft(settings: SpoofSettings): SpoofDraft {
  return {
    enabled: settings.enabled,
    throttleCapText: String(settings.throttleCap),
    rows: settings.rpmCorrection.map(({ rpm, offsetPct }, id) => ({
      id,
      rpmText: String(rpm),
      offsetText: String(offsetPct),
    })),
  };
}

export function appendEmptyRow(rows: CorrectionDraft[]): CorrectionDraft[] {
  const id = Math.max(-1, ...rows.map((row) => row.id)) + 1;
  return [...rows, { id, rpmText: '', offsetText: '' }];
}

const parseRpm = ({ rpmText }: CorrectionDraft) => parseNumberInput(rpmText, SPOOF_RULES.rpm);

/** Rows without a valid RPM go last. */
export function sortRows(rows: CorrectionDraft[]): CorrectionDraft[] {
  return sortBy(rows, (row) => parseRpm(row).value);
}

function parseRows(rows: CorrectionDraft[]): ParsedCorrection[] {
  const usedRpms = new Set<number>();

  function parseUniqueRpm(row: CorrectionDraft, rowIndex: number) {
    if (rowIndex >= MAX_CORRECTION_ROW_COUNT) {
      return rejectInput(`The table holds up to ${MAX_CORRECTION_ROW_COUNT} rows.`);
    }
    const result = parseRpm(row);
    if (!result.isValid) return result;
    if (usedRpms.has(result.value)) return rejectInput('Another row has this RPM.');
    usedRpms.add(result.value);
    return result;
  }

  return rows.map((row, rowIndex) => ({
    rpm: parseUniqueRpm(row, rowIndex),
    offsetPct: parseNumberInput(row.offsetText, SPOOF_RULES.offsetPct),
  }));
}

export function parseSpoofDraft(draft: SpoofDraft): ParsedSpoofDraft {
  const throttleCap = parseNumberInput(draft.throttleCapText, SPOOF_RULES.throttleCap);
  const rows = parseRows(draft.rows);
  const validRows = rows.flatMap(({ rpm, offsetPct }) =>
    rpm.isValid && offsetPct.isValid ? [{ rpm: rpm.value, offsetPct: offsetPct.value }] : [],
  );
  const rpmCorrection = sortBy(validRows, 'rpm');
  const settings =
    throttleCap.isValid && rpmCorrection.length === rows.length
      ? { enabled: draft.enabled, throttleCap: throttleCap.value, rpmCorrection }
      : null;
  const firstErrorRow = throttleCap.isValid
    ? rows.find(({ rpm, offsetPct }) => !rpm.isValid || !offsetPct.isValid)
    : undefined;
  return { throttleCap, rows, firstErrorRow, settings };
}

/** Compares values, so "1,5" is no change from 1.5. */
export function hasSpoofChanges(draft: SpoofDraft, settings: SpoofSettings | null): boolean {
  if (settings === null) return true;
  return (
    !isEqual(draft, createSpoofDraft(settings)) &&
    !isEqual(parseSpoofDraft(draft).settings, settings)
  );
}
