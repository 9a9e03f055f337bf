import isEqual from 'lodash/isEqual';
import zip from 'lodash/zip';
import type { z } from 'zod';
import { formatSigned } from '../../utils/format';
import { parseStoredJson } from '../../utils/storedJson';
import { spoofSettingsSchema, tpsRangeSchema } from './settingSchemas';
import type { RpmCorrection, SpoofSettings } from './spoofSettings';
import type { TpsRange } from './tpsCalibration';

export interface SettingValues {
  calibration: TpsRange;
  spoof: SpoofSettings;
}

export type SettingSubject = keyof SettingValues;

type SettingValue = SettingValues[SettingSubject];

const SETTING_SCHEMAS: { [Subject in SettingSubject]: z.ZodType<SettingValues[Subject]> } = {
  calibration: tpsRangeSchema,
  spoof: spoofSettingsSchema,
};

/** The write log's form of `value`. The schema orders the keys, so equal values give equal text. */
export function serializeSetting(subject: SettingSubject, value: SettingValue | null) {
  return value && JSON.stringify(SETTING_SCHEMAS[subject].parse(value));
}

/** Null if `json` is null or damaged. */
export function parseSetting<Subject extends SettingSubject>(
  subject: Subject,
  json: string | null,
): SettingValues[Subject] | null {
  return json === null ? null : parseStoredJson(SETTING_SCHEMAS[subject], json);
}

function formatFields(value: SettingValue): Record<string, string> {
  if ('closedRaw' in value) return { closed: `${value.closedRaw}`, open: `${value.openRaw}` };
  return {
    spoofing: value.enabled ? 'on' : 'off',
    cap: `${value.throttleCap}\u00A0%`,
    'correction rows': `${value.rpmCorrection.length}`,
  };
}

const listCorrections = (value: SettingValue) => ('closedRaw' in value ? [] : value.rpmCorrection);

const formatCorrection = ({ rpm, offsetPct }: RpmCorrection) =>
  `${formatSigned(offsetPct)}\u00A0% at ${rpm}\u00A0rpm`;

function listChanges(oldValue: SettingValue, newValue: SettingValue) {
  const newFields = formatFields(newValue);
  const changes = Object.entries(formatFields(oldValue))
    .filter(([name, oldText]) => oldText !== newFields[name])
    .map(([name, oldText]) => `${name} ${oldText} → ${newFields[name]}`);
  const [oldRows, newRows] = [listCorrections(oldValue), listCorrections(newValue)];
  if (oldRows.length !== newRows.length) return changes;

  // A whole table would fill the screen.
  const [[oldRow, newRow] = [], ...otherPairs] = zip(oldRows, newRows).filter(
    (pair) => !isEqual(...pair),
  );
  if (oldRow && newRow) changes.push(`${formatCorrection(oldRow)} → ${formatCorrection(newRow)}`);
  return otherPairs.length > 0 ? [...changes, `and ${otherPairs.length} more`] : changes;
}

/** Such as "closed 200, open 900". */
export function describeSetting(subject: SettingSubject, json: string | null): string {
  const value = parseSetting(subject, json);
  if (!value) return json === null ? 'none' : 'unknown';
  return Object.entries(formatFields(value))
    .map((field) => field.join(' '))
    .join(', ');
}

/** Such as "closed 200 → 210". */
export function describeSettingChange(
  subject: SettingSubject,
  oldJson: string | null,
  newJson: string | null,
): string {
  const [oldValue, newValue] = [parseSetting(subject, oldJson), parseSetting(subject, newJson)];
  if (oldValue && newValue) return listChanges(oldValue, newValue).join(', ') || 'no change';
  return `${describeSetting(subject, oldJson)} → ${describeSetting(subject, newJson)}`;
}
