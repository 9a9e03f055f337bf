import { act } from '@testing-library/react-native';
import { Vibration } from 'react-native';
import {
  advanceTime,
  launchConnectedApp,
  pressButton,
  waitForResult,
} from '../../test/support/native/productionApp';
import { systemClock } from '../platform/native/systemClock';

// Jest gives every asset the same id.
jest.mock('../../assets/tones/leanUnderLoad.wav', () => 'leanUnderLoad.wav');

const CRUISING = { rpm: 5000, tpsRaw: 300, afr: 13.7 };
const LEAN_PULL = { rpm: 9500, tpsRaw: 900, afr: 14.9 };

/** While `isSuspended`, the app's timers are held until `resume` is called. */
function interceptAppTimers() {
  const { startTimer } = systemClock;
  const dueCallbacks = new Set();
  const timers = {
    isSuspended: false,
    resume() {
      timers.isSuspended = false;
      dueCallbacks.forEach((callback) => callback());
    },
  };
  jest.spyOn(systemClock, 'startTimer').mockImplementation((delayMs, callback) => {
    const cancelTimer = startTimer(delayMs, () =>
      timers.isSuspended ? dueCallbacks.add(callback) : callback(),
    );
    return () => {
      cancelTimer();
      dueCallbacks.delete(callback);
    };
  });
  return timers;
}

test('a locked-screen recording sounds and stores a lean warning, with no timer or render', async () => {
  const timers = interceptAppTimers();
  const app = await launchConnectedApp({ sensorOverrides: CRUISING });
  await pressButton('Record');
  const { recorder, sessionLibrary } = app.getServices();
  const { sessionId } = recorder.store.getState();
  app.setAppState('background');
  await advanceTime(1000);
  timers.isSuspended = true;
  const commitCount = app.getCommitCount();

  app.simulator.setOptions({ sensorOverrides: LEAN_PULL });
  await advanceTime(1500);
  expect(app.audio.playedTones).toEqual([
    {
      source: 'leanUnderLoad.wav',
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    },
  ]);
  await advanceTime(1500);
  app.simulator.setOptions({ sensorOverrides: CRUISING });
  await advanceTime(3000);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  expect(app.audio.unreleasedPlayerCount).toBe(0);
  expect(app.getCommitCount()).toBe(commitCount);

  act(timers.resume);
  app.setAppState('active');
  await pressButton('Stop');
  await waitForResult(() => expect(recorder.store.getState().status).toBe('idle'));

  const [[content]] = app.storage.query(
    "select content from session_caches where name = 'warnings'",
  );
  expect(content).toContain('"lean"');
  expect(await sessionLibrary.listEvents(sessionId)).toMatchObject([
    { kind: 'lean', severity: 'danger', rpm: 9500, tpsPct: 100, afr: 14.9, targetAfr: 13 },
  ]);
});
