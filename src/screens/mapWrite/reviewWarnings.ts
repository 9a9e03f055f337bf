import compact from 'lodash/compact';
import { CORRUPTED_TABLE_MESSAGE } from '../../constants/mapMessages';
import { findOutlierCells } from '../../domain/fuelMap/outlierCells';
import { getCell, type TrimTable } from '../../domain/fuelMap/trimTable';
import type { WriteReview } from '../../services/fuelMap/write/mapWriteStore';
import type { UserMessage } from '../../utils/appError';
import { formatSigned } from '../../utils/format';

const MAX_LISTED_OUTLIER_COUNT = 3;

function describeOutliers(table: TrimTable): UserMessage | null {
  const positions = findOutlierCells(table);
  if (positions.length === 0) return null;
  const texts = positions.slice(0, MAX_LISTED_OUTLIER_COUNT).map((position) => {
    const rpm = table.rpmBreakpoints[position.columnIndex];
    const tpsPct = table.tpsBreakpoints[position.rowIndex];
    return `${formatSigned(getCell(table.cells, position))} at ${rpm} rpm and ${tpsPct} % throttle`;
  });
  if (positions.length > texts.length) texts.push(`and ${positions.length - texts.length} more`);
  return {
    title:
      positions.length === 1
        ? 'A cell stands out from its neighbours'
        : `${positions.length} cells stand out from their neighbours`,
    detail: `${texts.join('; ')}. Check for a wrong sign or digit.`,
  };
}

/** What the rider has to know before confirming, the most serious first. */
export function listWarnings(review: WriteReview): UserMessage[] {
  const { table, replaced, isCorrupted, otherControllerName } = review;
  const leanRisk = replaced.isValid && replaced.diff.leanRisk;
  return compact([
    isCorrupted && CORRUPTED_TABLE_MESSAGE,
    otherControllerName !== null && {
      title: 'This map is for another controller',
      detail: `It belongs to ${otherControllerName}. Check that it suits this bike.`,
    },
    describeOutliers(table),
    leanRisk && {
      title: 'Less fuel at high throttle',
      detail: `This removes ${leanRisk.removedPoints} points at ${leanRisk.rpm} rpm and ${leanRisk.tpsPct} % throttle. Running lean under load can damage the engine.`,
    },
  ]);
}
