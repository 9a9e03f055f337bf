import Papa from 'papaparse';
import { z } from 'zod';
import { convertThrottleToRaw, type SensorReadings } from '../options';

export interface ReplayRow {
  offsetMs: number;
  readings: Omit<SensorReadings, 'batteryV'>;
}

/** The fault code that a controller sends for no reading. */
const MISSING_RPM = 65_535;

const logRowSchema = z.object({
  t_ms: z.number(),
  rpm: z.number().nullable(),
  tps_pct: z.number().nullable(),
  afr: z.number().nullable(),
  clt_c: z.number().nullable(),
  iat_c: z.number().nullable(),
});

/** Parses a log with the header of the app's export. */
export function parseReplayCsv(text: string): ReplayRow[] {
  const { data } = Papa.parse(text, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: 'greedy',
    transformHeader: (name) => name.trim().toLowerCase(),
    transform: (value) => value.trim(),
  });
  if (data.length === 0) throw new Error('CSV has no data rows');

  return data.map((record, rowIndex) => {
    const { data: row, error } = logRowSchema.safeParse(record);
    if (!row) {
      const columnName = String(error.issues[0]?.path[0]);
      throw new Error(
        `CSV data row ${rowIndex + 1}: column ${columnName} is missing or not a number`,
      );
    }
    const tpsRaw = convertThrottleToRaw(row.tps_pct ?? 0);
    return {
      offsetMs: row.t_ms,
      readings: {
        rpm: row.rpm ?? MISSING_RPM,
        tpsRaw,
        afr: row.afr,
        coolantC: row.clt_c,
        intakeC: row.iat_c,
      },
    };
  });
}
