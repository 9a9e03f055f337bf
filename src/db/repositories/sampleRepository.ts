import {
  and,
  between,
  desc,
  eq,
  getTableColumns,
  gt,
  lt,
  lte,
  max,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import minBy from 'lodash/minBy';
import omit from 'lodash/omit';
import { discardImpossibleValues } from '../../domain/ecu/sensorRanges';
import type { Sample } from '../../domain/recording/session';
import type { QueryRunner } from '../database';
import { samples, sessions } from '../schema';

/** Bounds the memory of one read or write, and the time for which it holds the database. */
export const SAMPLE_PAGE_SIZE = 2000;
const NO_LIMIT = -1;

/** Does not compile unless the table has a column for every field of `Sample`. */
const ROW_COLUMNS: Record<keyof Sample, SQLiteColumn> = omit(getTableColumns(samples), 'sessionId');
const FIELD_NAMES = Object.keys(ROW_COLUMNS) as (keyof Sample)[];
/** Selects the elements of a `SampleRow` from `json_each`. */
const JSON_ELEMENTS = sql.raw(FIELD_NAMES.map((_name, index) => `value->>${index}`).join());
const { t } = samples;

/** In the order of `FIELD_NAMES`, which is the table's order after `sessionId`. */
type SampleRow = (number | null)[];

/** The `rpm` column is NOT NULL. This value is out of range, so it is read back as null. */
const MISSING_RPM = -1;

const encodeRow = (sample: Sample): SampleRow =>
  FIELD_NAMES.map((name) => sample[name] ?? (name === 'rpm' ? MISSING_RPM : null));

function decodeRow(row: SampleRow): Sample {
  const sample: Partial<Record<keyof Sample, number | null>> = {};
  let index = 0;
  for (const name of FIELD_NAMES) sample[name] = row[index++];
  return discardImpossibleValues(sample as Sample);
}

const matchSession = (sessionId: string) => eq(samples.sessionId, sessionId);

/** Rows pass as arrays in both directions, because Drizzle's work per value is slow without a JIT. */
export function createSampleRepository({ read, write }: QueryRunner) {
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
          select ${sessionId}, ${JSON_ELEMENTS}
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

    /** Inclusive, and in time order. The caller bounds the interval, since it is read at once. */
    listBetween: (sessionId: string, startMs: number, endMs: number) =>
      selectSamples(sessionId, between(t, startMs, endMs), NO_LIMIT),

    /** The first sample after `timeMs`, or the last one before it. */
    findAdjacent: async (sessionId: string, timeMs: number, direction: 1 | -1) => {
      const [sample] = await (direction === 1
        ? selectSamples(sessionId, gt(t, timeMs), 1)
        : selectSamples(sessionId, lt(t, timeMs), 1, desc(t)));
      return sample ?? null;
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

    /** The `t` of the last sample, or null if there is none. */
    async findLastTimeMs(sessionId: string): Promise<number | null> {
      const row = await read((orm) =>
        orm
          .select({ timeMs: max(t) })
          .from(samples)
          .where(matchSession(sessionId))
          .get(),
      );
      return row?.timeMs ?? null;
    },
  };
}
