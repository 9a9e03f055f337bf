import takeRightWhile from 'lodash/takeRightWhile';
import truncate from 'lodash/truncate';
import { normalizeName } from '../../input/nameInput';
import { TITLE_PREFIX } from '../mapCsv';
import { isValue } from './cellNumbers';
import type { SheetRow } from './sheet';
import { isInAnyRegion, type TableRegion } from './tableRegion';

const MAX_HEADING_ROW_COUNT = 3;
const MAX_LABEL_LENGTH = 80;
const AXIS_WORD_PATTERN =
  /k?rpm|tps|throttle|position|opening|engine|speed|[x×]\s*1000?|^sep=|[^\p{L}\d]/giu;

/** The text that describes a table. */
export interface TableLabels {
  /** The nearest text above it that does not only name an axis. Empty if there is none. */
  title: string;
  corner: string;
  /** The corner, and the text directly above and to the left of the table. */
  captions: string[];
  /** The name in the title of an exported map that another program has saved again. */
  mapName: string | null;
}

const isText = (text: string | undefined): text is string => Boolean(text) && !isValue(text);

/** A text keeps the value beside it, so that the note "Baro (kPa) 101" does not label an axis. */
const listTexts = (fields: string[]) =>
  fields.flatMap((text, index) => {
    if (!isText(text)) return [];
    return isValue(fields[index + 1]) ? fields.slice(index, index + 2).join(' ') : text;
  });

const normalizeLabel = (text: string) =>
  truncate(normalizeName(text), { length: MAX_LABEL_LENGTH });

export function findTableLabels(
  rows: SheetRow[],
  region: TableRegion,
  regions: TableRegion[],
): TableLabels {
  const { headerRow, bodyRows, axisColumnIndex, valueColumnIndices } = region;
  const endIndex = Math.max(...valueColumnIndices) + 1;
  const headingRows = takeRightWhile(
    rows.slice(0, rows.indexOf(headerRow)),
    ({ rowIndex }) => !isInAnyRegion(regions, { rowIndex, columnIndex: axisColumnIndex }),
  )
    .map(({ fields }) => listTexts(fields.slice(Math.max(0, axisColumnIndex - 1), endIndex)))
    .filter((texts) => texts.length > 0)
    .slice(-MAX_HEADING_ROW_COUNT)
    .reverse();
  const corner = [headerRow.fields[axisColumnIndex]].find(isText) ?? '';
  const sideTexts = [headerRow, ...bodyRows].map(({ fields }) => fields[axisColumnIndex - 1]);
  const texts = [...headingRows.flat(), corner, ...sideTexts].filter(isText).map(normalizeLabel);
  const titleTexts = [...headingRows, [corner], sideTexts.filter(isText).slice(0, 1)]
    .map((rowTexts) => rowTexts.filter((text) => text.replace(AXIS_WORD_PATTERN, '') !== ''))
    .find((rowTexts) => rowTexts.length > 0);

  const exportTitle = texts.find((text) => text.startsWith(TITLE_PREFIX));
  return {
    title: normalizeLabel(titleTexts?.join(', ') ?? ''),
    corner,
    captions: texts.filter((text) => text !== exportTitle),
    mapName: exportTitle?.slice(TITLE_PREFIX.length) ?? null,
  };
}
