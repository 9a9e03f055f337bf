import { z } from 'zod';
import { transmittedMapSchema } from '../../../src/domain/protocol/commands';
import { isCalibrated } from '../../../src/domain/tps/tpsCalibration';
import {
  hashTrimTable,
  haveSameGridSize,
  pickTrimTable,
  type TrimTable,
} from '../../../src/domain/fuelMap/trimTable';
import { findTrimTableViolation } from '../../../src/domain/fuelMap/trimTableRules';
import type { OptionsStore } from '../options';
import { parseParameters, refuseUnless, type CommandHandler } from './commandRefusal';
import { buildDiagnosticRows } from './sensorFrames';
import type { Sensors } from './sensors';

const calibrationSchema = z.object({ closedRaw: z.int(), openRaw: z.int() });

const spoofSchema = z.object({
  enabled: z.boolean(),
  throttleCap: z.int(),
  rpmCorrection: z.array(z.object({ rpm: z.int(), offsetPct: z.number() })),
});

function isSpoofInRange({ throttleCap, rpmCorrection }: z.infer<typeof spoofSchema>) {
  const areRowsInRange = rpmCorrection.every(
    ({ rpm, offsetPct }, index) =>
      rpm > (rpmCorrection[index - 1]?.rpm ?? -1) && rpm <= 20_000 && Math.abs(offsetPct) <= 20,
  );
  return throttleCap >= 0 && throttleCap <= 99 && rpmCorrection.length <= 16 && areRowsInRange;
}

/** The commands that only supported firmware has. */
export function createTuningCommands(
  options: OptionsStore,
  sensors: Sensors,
): Record<string, CommandHandler> {
  /** With `shouldCorruptWrites`, returns a different value that is still in range. */
  function getStoredValue(value: number) {
    if (!options.getState().shouldCorruptWrites) return value;
    return value > 0 ? value - 1 : value + 1;
  }

  function getStoredTable(table: TrimTable): TrimTable {
    const cells = table.cells.map((row, rowIndex) =>
      row.map((trim, columnIndex) => (rowIndex + columnIndex === 0 ? getStoredValue(trim) : trim)),
    );
    return { ...pickTrimTable(table), cells };
  }

  return {
    getDiag: () => ({ rows: buildDiagnosticRows(sensors.read()) }),
    wbStatus: () => ({ wb: options.getState().isWidebandPolling ? 1 : 0 }),
    readMap() {
      const { trimTable } = options.getState();
      return { ...pickTrimTable(trimTable), sha256: hashTrimTable(trimTable) };
    },
    writeMap(frame) {
      const map = parseParameters(transmittedMapSchema, frame);
      refuseUnless(sensors.read().rpm === 0, 'engineRunning');
      refuseUnless(hashTrimTable(map) === map.sha256, 'hashMismatch');
      refuseUnless(haveSameGridSize(map, options.getState().trimTable), 'gridSizeMismatch');
      refuseUnless(!findTrimTableViolation(map), 'outOfRange');
      options.setState({ trimTable: getStoredTable(map) });
      return {};
    },
    calTps(frame) {
      const range = parseParameters(calibrationSchema, frame);
      refuseUnless(sensors.read().rpm === 0, 'engineRunning');
      refuseUnless(range.closedRaw >= 0 && isCalibrated(range), 'outOfRange');
      options.setState({
        tpsCalibration: { ...range, closedRaw: getStoredValue(range.closedRaw) },
      });
      return {};
    },
    setSpoof(frame) {
      const settings = parseParameters(spoofSchema, frame);
      refuseUnless(isSpoofInRange(settings), 'outOfRange');
      const throttleCap = getStoredValue(settings.throttleCap);
      options.setState({ spoofSettings: { ...settings, throttleCap } });
      return {};
    },
  };
}
