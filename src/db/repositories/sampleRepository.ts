import { and, desc, eq, gt, lte, max, sql, type SQL } from 'drizzle-orm';
import minBy from 'lodash/minBy';
import type { Sample } from '../../domain/recording/session';
import type { Database } from '../database';
import { samples, sessions } from '../schema';

/** Bounds the memory of one read or write, and the time for which it holds the database. */
export const SAMPLE_PAGE_SIZE = 2000;

type SampleRow = [
  t: number,
  rpm: number,
  tpsPct: number | null,
  afr: number | null,
  coolantC: number | null,
  intakeC: number | null,
  batteryV: number | null,
];

const { t, rpm, tpsPct, afr, coolantC, intakeC, batteryV } = samples;
const ROW_COLUMNS = { t, rpm, tpsPct, afr, coolantC, intakeC, batteryV };

function encodeRow({ t, rpm, tpsPct, afr, coolantC, intakeC, batteryV }: Sample): SampleRow {
  return [t, rpm, tpsPct, afr, coolantC, intakeC, batteryV];
}

function decodeRow([t, rpm, tpsPct, afr, coolantC, intakeC, batteryV]: SampleRow): Sample {
  return { t, rpm, tpsPct, afr, coolantC, intakeC, batteryV };
}

const matchSession = (sessionId: string) => eq(samples.sessionId, sessionId);

/** Rows pass as arrays in both directions, because Drizzle's work per value is slow without a JIT. */
export function createSampleRepository({ read, write }: Database) {
  async function selectSamples(sessionId: string, condition: SQL, limit: number, order?: SQL) {
    const rows = await read((orm) =>
      orm.values<SampleRow>(
        orm
          .select(ROW_COLUMNS)
          .from(samples)
          .where(and(matchSession(sessionId), condition))
          .orderBy(order ?? t)
          .limit(limit)
          .getSQL(),
      ),
    );
    return rows.map(decodeRow);
  }

  return {
    /** Also updates the session's `sampleCount`, but emits no change event for sessions. */
    append: (sessionId: string, newSamples: Sample[]) =>
      write('samples', async (orm) => {
        // OR IGNORE makes a retry harmless if a write that reported failure was committed.
        await orm.run(sql`
          insert or ignore into ${samples}
            (session_id, t, rpm, tps_pct, afr, coolant_c, intake_c, battery_v)
          select ${sessionId}, value->>0, value->>1, value->>2, value->>3, value->>4, value->>5, value->>6
          from json_each(${JSON.stringify(newSamples.map(encodeRow))})`);
        await orm
          .update(sessions)
          .set({ sampleCount: sql`${sessions.sampleCount} + changes()` })
          .where(eq(sessions.id, sessionId));
      }),

    /** Passes every sample to `onPage`, in time order. An exception from `onPage` ends the read. */
    async readPages(sessionId: string, onPage: (page: Sample[]) => Promise<void> | void) {
      const readPageAfter = (timeMs: number) =>
        selectSamples(sessionId, gt(t, timeMs), SAMPLE_PAGE_SIZE);
      let page = await readPageAfter(-1);
      for (let lastSample = page.at(-1); lastSample; lastSample = page.at(-1)) {
        // SQLite has its own thread, so it reads the next page while `onPage` handles this one.
        [page] = await Promise.all([
          readPageAfter(lastSample.t),
          Promise.resolve(page).then(onPage),
        ]);
      }
    },

    /** Null if no sample is within `maxDistanceMs` of `timeMs`. */
    async findNearest(sessionId: string, timeMs: number, maxDistanceMs: number) {
      const neighbors = await Promise.all([
        selectSamples(sessionId, lte(t, timeMs), 1, desc(t)),
        selectSamples(sessionId, gt(t, timeMs), 1),
      ]);
      const getDistanceMs = (sample: Sample) => Math.abs(sample.t - timeMs);
      const nearest = minBy(neighbors.flat(), getDistanceMs);
      return nearest && getDistanceMs(nearest) <= maxDistanceMs ? nearest : null;
    },

    /** The `t` of the last sample, or 0 if there is none. */
    async getLastTimeMs(sessionId: string): Promise<number> {
      const row = await read((orm) =>
        orm
          .select({ timeMs: max(t) })
          .from(samples)
          .where(matchSession(sessionId))
          .get(),
      );
      return row?.timeMs ?? 0;
    },
  };
}
