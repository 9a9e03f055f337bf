import isEqual from 'lodash/isEqual';
import type { SoakContext } from '../soakContext';

const MAX_FLUSH_DELAY_MS = 1000;

function isSubsequence(elements: string[], sequence: string[]) {
  let nextIndex = 0;
  return elements.every((element) => (nextIndex = sequence.indexOf(element, nextIndex) + 1) > 0);
}

/** Checks the stored samples of each ride against the frames that arrived during it. */
export function createSessionOracle({ app, checkInvariant, logEvent, getNowMs }: SoakContext) {
  /** The samples of each ended ride that the rider has not deleted. */
  const expectedSamples = new Map<string, string[]>();
  let activeSession = null;
  let stopObserving: () => void;

  const readSamples = (sessionId: string) =>
    app.storage
      .query('SELECT rpm, tps_pct, afr, coolant_c FROM samples WHERE session_id = ? ORDER BY t', [
        sessionId,
      ])
      .map(String);

  function beginSession(sessionId: string) {
    const [[deviceId, sampleRateHz]] = app.storage.query(
      'SELECT device_id, sample_rate_hz FROM sessions WHERE id = ?',
      [sessionId],
    );
    const { hasOptionalFields, telemetryRateHz } = app.simulators[deviceId].getState();
    const isDecimated = !hasOptionalFields || Number(sampleRateHz) < 2 * telemetryRateHz;
    activeSession = { sessionId, deviceId, isDecimated, frames: [], ticks: [], flushedCount: 0 };
  }

  function endSession(wasKilled: boolean) {
    const { sessionId, isDecimated, frames, ticks, flushedCount } = activeSession;
    const samples = readSamples(sessionId);
    const capturedCount = isDecimated ? ticks.at(-1).sampleCount : frames.length;
    const minCount = wasKilled ? flushedCount : capturedCount;
    checkInvariant(samples.length >= minCount, `ride has ${samples.length} of ${minCount} samples`);
    checkInvariant(isSubsequence(samples, frames), 'ride has a sample that matches no frame');
    const [row] = app.storage.query('SELECT unseen_stop_reason FROM sessions WHERE id = ?', [
      sessionId,
    ]);
    const isEmpty = samples.length === 0;
    // After a kill, the next launch deletes an empty session.
    checkInvariant(
      isEmpty === !row || (isEmpty && wasKilled),
      `ride of ${samples.length} samples is kept or deleted wrongly`,
    );
    if (!isEmpty) expectedSamples.set(sessionId, samples);
    if (row?.[0]) logEvent('sessionStoppedAutomatically');
    logEvent(wasKilled ? 'sessionKilled' : 'sessionEnded');
    logEvent('sampleStored', samples.length);
    activeSession = null;
  }

  return {
    expectedSamples,

    reportKill() {
      stopObserving();
      if (activeSession) endSession(true);
    },

    reportDeletion() {
      stopObserving();
      activeSession = null;
    },

    observeServices() {
      const { recorder, liveData, connection } = app.services;
      stopObserving = recorder.store.subscribe(({ sessionId, sampleCount }) => {
        if (sessionId && !activeSession) beginSession(sessionId);
        if (!sessionId && activeSession) endSession(false);
        activeSession?.ticks.push({ sampleCount, timeMs: getNowMs() });
      });
      liveData.onTelemetry(({ rpm, tpsPct, afr, coolantC }) => {
        if (recorder.store.getState().status !== 'recording') return;
        const { deviceId } = connection.store.getState();
        checkInvariant(
          deviceId === activeSession.deviceId,
          `ride receives frames from ${deviceId}`,
        );
        activeSession.frames.push(String([rpm, tpsPct, afr, coolantC]));
      });
    },

    /** Whatever the banner has counted is stored, unless it shows a save failure. */
    checkFlushDelay() {
      const { status, hasSaveFailed } = app.services.recorder.store.getState();
      if (status !== 'recording' || hasSaveFailed) return;
      const dueTick = activeSession.ticks.findLast(
        ({ timeMs }) => getNowMs() - timeMs > MAX_FLUSH_DELAY_MS,
      );
      activeSession.flushedCount = dueTick?.sampleCount ?? 0;
      const { length } = readSamples(activeSession.sessionId);
      checkInvariant(length >= activeSession.flushedCount, `only ${length} samples are flushed`);
    },

    checkEndedSessions() {
      for (const [sessionId, samples] of expectedSamples) {
        checkInvariant(isEqual(readSamples(sessionId), samples), `ride ${sessionId} has changed`);
        const rows = app.storage.query('SELECT sample_count FROM sessions WHERE id = ?', [
          sessionId,
        ]);
        checkInvariant(
          rows[0]?.[0] === samples.length,
          `ride ${sessionId} has a wrong sample_count`,
        );
      }
    },
  };
}
