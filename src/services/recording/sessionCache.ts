import { Mutex } from 'async-mutex';
import chunk from 'lodash/chunk';
import memoize from 'lodash/memoize';
import unionBy from 'lodash/unionBy';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { getPartEntryName, type CacheEntry } from '../../db/repositories/sessionCacheRepository';
import type { Condenser, CondenserInputs } from '../../domain/recording/condenser';
import type { Sample, SessionHeader } from '../../domain/recording/session';
import type { ReadonlyStore } from '../../store/readonlyStore';
import type { CoreServices } from '../createCoreServices';
import { createTimeSlicer } from '../../platform/timeSlicer';
import { createEntryBuilder, decodeEntry, encodeInputKey, type EntryBuilder } from './cacheEntries';
import { createInputLoader } from './condenserInputs';
import { CONDENSERS } from './condensers';
import { createActiveSessionError, getSession } from './getSession';

/** About 10 ms of work for all the condensers without a JIT. */
const BATCH_SIZE = 250;
/** A second pass is needed if an input changes during the first. */
const MAX_PASS_COUNT = 2;

export type SessionKey = Pick<SessionHeader, 'id' | 'serial'>;

/** Condenses the active session. Neither function rejects, since a cache can be rebuilt. */
interface LivePass {
  /** Calls must not overlap. */
  addSamples: (samples: Sample[]) => Promise<void>;
  finish: () => Promise<void>;
}

export interface SessionCache {
  /** By session id, the percentage of each rebuild that is running. */
  progressStore: ReadonlyStore<Partial<Record<string, number>>>;
  loadInputs: (serial: string) => Promise<CondenserInputs>;
  /** Rebuilds a cache that is missing, outdated or damaged. Rejects for the active session. */
  load: <Result>(
    session: SessionKey,
    condenser: Condenser<Result>,
    onProgress?: (progressPct: number) => void,
  ) => Promise<Result>;
  /** Rebuilds a missing or damaged part. It checks no input key, so `load` must precede it. */
  loadParts: <Part>(
    sessionId: string,
    condenser: Condenser<unknown>,
    partNames: string[],
    schema: z.ZodType<Part>,
  ) => Promise<Part[]>;
  startLivePass: (session: SessionKey) => LivePass;
}

export function createSessionCache(services: CoreServices): SessionCache {
  const { clock, logger, repositories } = services;
  const { samples, sessionCaches } = repositories;
  const loadInputs = createInputLoader(services);
  const progressStore = createStore<Partial<Record<string, number>>>(() => ({}));
  const getMutex = memoize<(sessionId: string) => Mutex>(() => new Mutex());
  /** What full storage refused, by session id. It spares the open session a rebuild at each read. */
  const unsavedEntries = new Map<string, CacheEntry[]>();
  let activeSessionId: string | null = null;

  async function findEntries(sessionId: string, entryNames: string[]) {
    const storedEntries = await sessionCaches.list(sessionId, entryNames);
    const entries = [...(unsavedEntries.get(sessionId) ?? []), ...storedEntries];
    return entryNames.map((entryName) => entries.find(({ name }) => name === entryName));
  }

  async function findResult<Result>({ id, serial }: SessionKey, condenser: Condenser<Result>) {
    const inputs = await loadInputs(serial);
    const [entry] = await findEntries(id, [condenser.name]);
    const isCurrent = entry?.inputKey === encodeInputKey(condenser, inputs);
    return isCurrent ? decodeEntry(entry, condenser.schema) : null;
  }

  async function saveEntries(sessionId: string, newEntries: CacheEntry[]) {
    const entries = unionBy(newEntries, unsavedEntries.get(sessionId), 'name');
    for (const id of unsavedEntries.keys()) {
      if (id === sessionId || !getMutex(id).isLocked()) unsavedEntries.delete(id);
    }
    await sessionCaches
      .save(sessionId, entries)
      .catch(() => unsavedEntries.set(sessionId, entries));
  }

  /** Rebuilds the cache of `requested`, and in the same pass every other that is not valid. */
  async function rebuildCaches(sessionId: string, requested: Condenser<unknown>) {
    const session = await getSession(repositories, sessionId);
    const condensers = [requested];
    for (const condenser of CONDENSERS.filter(({ name }) => name !== requested.name)) {
      if ((await findResult(session, condenser)) === null) condensers.push(condenser);
    }

    const builder = createEntryBuilder(condensers, await loadInputs(session.serial));
    const yieldIfDue = createTimeSlicer(clock);
    let sampleCount = 0;
    try {
      await samples.readPages(sessionId, async (page) => {
        for (const batch of chunk(page, BATCH_SIZE)) {
          builder.addSamples(batch);
          await yieldIfDue();
        }
        sampleCount += page.length;
        const progressPct = Math.floor((sampleCount / session.sampleCount) * 100);
        progressStore.setState({ [sessionId]: progressPct });
      });
      await saveEntries(sessionId, builder.finish());
    } finally {
      progressStore.setState({ [sessionId]: undefined });
    }
  }

  async function findOrRebuild<Value>(
    sessionId: string,
    condenser: Condenser<unknown>,
    findValue: () => Promise<Value | null>,
  ) {
    if (sessionId === activeSessionId) {
      throw createActiveSessionError(sessionId);
    }
    // A caller that has waited for the mutex finds the result of the previous caller's pass.
    const findAfterPass = async () => {
      for (let passCount = 0; ; passCount++) {
        const value = await findValue();
        if (value !== null) return value;
        if (passCount === MAX_PASS_COUNT) {
          throw new Error(`condenser ${condenser.name} gave no result that matches its schema`);
        }
        await rebuildCaches(sessionId, condenser);
      }
    };
    return (await findValue()) ?? getMutex(sessionId).runExclusive(findAfterPass);
  }

  return {
    progressStore,
    loadInputs,

    load(session, condenser, onProgress) {
      const unsubscribe = progressStore.subscribe(({ [session.id]: progressPct }) => {
        if (progressPct !== undefined) onProgress?.(progressPct);
      });
      const findValue = () => findResult(session, condenser);
      return findOrRebuild(session.id, condenser, findValue).finally(unsubscribe);
    },

    loadParts: (sessionId, condenser, partNames, schema) =>
      findOrRebuild(sessionId, condenser, async () => {
        const entryNames = partNames.map((partName) => getPartEntryName(condenser.name, partName));
        const entries = await findEntries(sessionId, entryNames);
        const parts = entries.map((entry) => decodeEntry(entry, schema));
        return parts.every((part) => part !== null) ? parts : null;
      }),

    startLivePass({ id: sessionId, serial }) {
      /** Undefined until the first samples. Null after a failure. */
      let builder: EntryBuilder | null | undefined;
      activeSessionId = sessionId;
      return {
        async addSamples(newSamples) {
          if (builder === null) return;
          try {
            builder ??= createEntryBuilder(CONDENSERS, await loadInputs(serial));
            builder.addSamples(newSamples);
            // Storing parts now keeps the memory and the time at Stop independent of the duration.
            const parts = builder.takeParts();
            if (parts.length > 0) await sessionCaches.save(sessionId, parts);
          } catch (error) {
            logger.logError('livePass.addSamples', error);
            builder = null;
          }
        },
        async finish() {
          activeSessionId = null;
          await getMutex(sessionId)
            .runExclusive(() => builder && saveEntries(sessionId, builder.finish()))
            .catch((error: unknown) => logger.logError('livePass.finish', error));
        },
      };
    },
  };
}
