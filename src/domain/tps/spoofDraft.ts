import isEqual from 'lodash/isEqual';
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
  /** Stays the same when other rows are removed. */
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

export interface ParsedCorrection {
  rpm: InputResult<number>;
  offsetPct: InputResult<number>;
}

export interface ParsedSpoofDraft {
  throttleCap: InputResult<number>;
  rows: ParsedCorrection[];
  /** Null if any field is invalid. */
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

function parseRows(rows: CorrectionDraft[]): ParsedCorrection[] {
  let previous: { rpm: number; rowNumber: number } | null = null;

  function parseRpm(rpmText: string, rowNumber: number) {
    if (rowNumber > MAX_CORRECTION_ROW_COUNT) {
      return rejectInput(`The table holds up to ${MAX_CORRECTION_ROW_COUNT} rows.`);
    }
    const result = parseNumberInput(rpmText, SPOOF_RULES.rpm);
    if (!result.isValid) return result;
    if (result.value === previous?.rpm) {
      return rejectInput(`Row ${previous.rowNumber} already has this RPM.`);
    }
    if (previous && result.value < previous.rpm) {
      return rejectInput(`RPM must ascend. Enter more than ${previous.rpm}.`);
    }
    previous = { rpm: result.value, rowNumber };
    return result;
  }

  return rows.map(({ rpmText, offsetText }, rowIndex) => ({
    rpm: parseRpm(rpmText, rowIndex + 1),
    offsetPct: parseNumberInput(offsetText, SPOOF_RULES.offsetPct),
  }));
}

export function parseSpoofDraft(draft: SpoofDraft): ParsedSpoofDraft {
  const throttleCap = parseNumberInput(draft.throttleCapText, SPOOF_RULES.throttleCap);
  const rows = parseRows(draft.rows);
  const rpmCorrection = rows.flatMap(({ rpm, offsetPct }) =>
    rpm.isValid && offsetPct.isValid ? [{ rpm: rpm.value, offsetPct: offsetPct.value }] : [],
  );
  const settings =
    throttleCap.isValid && rpmCorrection.length === rows.length
      ? { enabled: draft.enabled, throttleCap: throttleCap.value, rpmCorrection }
      : null;
  return { throttleCap, rows, settings };
}

/** Compares values, so "1,5" is no change from 1.5. */
export function hasSpoofChanges(draft: SpoofDraft, settings: SpoofSettings | null): boolean {
  if (settings === null) return true;
  return (
    !isEqual(draft, createSpoofDraft(settings)) &&
    !isEqual(parseSpoofDraft(draft).settings, settings)
  );
}
