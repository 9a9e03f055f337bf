import type { Sample } from '../../src/domain/recording/session';
import { startConnectedApp, type TestApp } from './testApp';

/** Returns just after a frame's arrival, so that none is in transit and sample counts are exact. */
export async function startAppBetweenFrames(...parameters: Parameters<typeof startConnectedApp>) {
  const app = await startConnectedApp(...parameters);
  await app.time.waitFor(new Promise((resolve) => app.services.liveData.onTelemetry(resolve)));
  await app.time.advance(20);
  return app;
}

/** Returns the id of the new session. */
export async function startRecording(app: TestApp) {
  await app.time.waitFor(app.services.recorder.start());
  return app.services.recorder.store.getState().sessionId!;
}

/** Reads what is in the database now, without the recorder's buffer. */
export async function readStoredSession(app: TestApp, sessionId: string) {
  const { repositories } = app.services;
  const samples: Sample[] = [];
  await repositories.samples.readPages(sessionId, (page) => void samples.push(...page));
  const stepsMs = samples.slice(1).map(({ t }, index) => t - samples[index].t);
  return { session: (await repositories.sessions.find(sessionId))!, samples, stepsMs };
}

/** Records while `task` runs, and returns the stored ride. */
export async function recordSession(app: TestApp, task: () => unknown) {
  const sessionId = await startRecording(app);
  await task();
  await app.services.recorder.stop();
  return readStoredSession(app, sessionId);
}

/** Stores an ended ride without caches, as an earlier release left it. Returns its id. */
export async function insertSession(app: TestApp, samples: Sample[], changes = {}) {
  const { createUuid, repositories } = app.services;
  const id = createUuid();
  await repositories.sessions.insert({
    id,
    name: 'Ride',
    serial: 'serial',
    deviceId: 'device',
    startedAt: new Date(2027, 0, 7, 14, 32).toISOString(),
    endedAt: new Date(2027, 0, 7, 14, 32, 0, samples.at(-1)?.t ?? 0).toISOString(),
    sampleRateHz: 20,
    sampleCount: 0,
    state: 'complete',
    trimTable: null,
    tpsCalibration: null,
    spoofSettings: null,
    ...changes,
  });
  await repositories.samples.append(id, samples);
  return id;
}
