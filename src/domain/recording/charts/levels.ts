import noop from 'lodash/noop';
import range from 'lodash/range';
import round from 'lodash/round';
import { z } from 'zod';
import { CHANNEL_KEYS } from '../../ecu/telemetry';
import { createBucketMerger, type Bucket } from './buckets';
import { getDurationMs, type TimeWindow } from './timeWindow';

/** The bucket durations that are cached. Shorter buckets are computed from the samples. */
const LEVEL_DURATIONS_MS = [64_000, 16_000, 4000, 1000];
/** A level is stored in tiles, so that the cost of a window does not depend on the ride's length. */
const TILE_BUCKET_COUNT = 64;
/** At two points per bucket, this is about one point per pixel of a phone's chart. */
const MAX_WINDOW_BUCKET_COUNT = 200;
const MIN_BUCKET_DURATION_MS = 250;

const numberSchema = z.number();
const extremesSchema = z.tuple([numberSchema, numberSchema, numberSchema, numberSchema]).nullable();

/** Rows are tuples, because the keys of a `Bucket` would add half to the stored size. */
export const tileSchema = z.array(
  z
    .tuple([
      numberSchema,
      numberSchema,
      numberSchema,
      numberSchema,
      z.array(extremesSchema).length(CHANNEL_KEYS.length),
      z.tuple([numberSchema, numberSchema, numberSchema]),
    ])
    .transform(([startMs, endMs, sampleCount, fuelCutCount, extremes, mixtureSums]): Bucket => {
      return { startMs, endMs, sampleCount, fuelCutCount, extremes, mixtureSums };
    }),
);

type StoredTile = z.input<typeof tileSchema>;

const getTileIndex = (levelMs: number, timeMs: number) =>
  Math.floor(timeMs / (levelMs * TILE_BUCKET_COUNT));

const getTileName = (levelMs: number, tileIndex: number) => `${levelMs}-${tileIndex}`;

/** A power of two of seconds, or 0 if `window` is short enough to show single samples. */
export function selectBucketDurationMs(window: TimeWindow): number {
  const minSeconds = getDurationMs(window) / 1000 / MAX_WINDOW_BUCKET_COUNT;
  const durationMs = 1000 * 2 ** Math.ceil(Math.log2(minSeconds));
  return durationMs < MIN_BUCKET_DURATION_MS ? 0 : durationMs;
}

/** The tiles that cover `window`, which lies within the session. Null if no level is fine enough. */
export function listTileNames({ startMs, endMs }: TimeWindow, bucketDurationMs: number) {
  const levelMs = LEVEL_DURATIONS_MS.find((durationMs) => durationMs <= bucketDurationMs);
  if (levelMs === undefined) return null;
  const tileIndices = range(getTileIndex(levelMs, startMs), getTileIndex(levelMs, endMs) + 1);
  return tileIndices.map((tileIndex) => getTileName(levelMs, tileIndex));
}

interface LevelWriter {
  add: (bucket: Bucket) => void;
  flush: () => void;
}

type EmitTile = (tileName: string, tile: StoredTile) => void;

function createLevelWriter(levelMs: number, emitTile: EmitTile, coarser: LevelWriter): LevelWriter {
  let tile: StoredTile = [];
  let tileIndex = 0;

  /** Emits empty tiles too, so that a missing tile always means damage. */
  function emitTilesBefore(endIndex: number) {
    for (; tileIndex < endIndex; tileIndex++) {
      emitTile(getTileName(levelMs, tileIndex), tile);
      tile = [];
    }
  }

  const merger = createBucketMerger(levelMs, (bucket) => {
    const { startMs, endMs, sampleCount, fuelCutCount, extremes } = bucket;
    const [count, afrSum, tpsPctSum] = bucket.mixtureSums;
    const sums: Bucket['mixtureSums'] = [count, round(afrSum, 2), round(tpsPctSum, 1)];
    emitTilesBefore(getTileIndex(levelMs, startMs));
    tile.push([startMs, endMs, sampleCount, fuelCutCount, extremes, sums]);
    coarser.add(bucket);
  });

  return {
    add: merger.add,
    flush() {
      merger.flush();
      emitTilesBefore(tileIndex + 1);
      coarser.flush();
    },
  };
}

/** Builds every level from buckets added in time order, and emits each tile once it is complete. */
export function createTileWriter(emitTile: EmitTile): LevelWriter {
  return LEVEL_DURATIONS_MS.reduce<LevelWriter>(
    (coarser, levelMs) => createLevelWriter(levelMs, emitTile, coarser),
    { add: noop, flush: noop },
  );
}
