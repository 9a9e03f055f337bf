import { createActionRunner } from './actions/actionRunner';
import { createBackupActions } from './actions/backupActions';
import { createControllerActions } from './actions/controllerActions';
import { createMapActions } from './actions/mapActions';
import { createSessionActions } from './actions/sessionActions';
import { createAppControl } from './appControl';
import { startFaultInjection } from './faultInjection';
import { createOracles } from './oracles/createOracles';
import { createSoakContext } from './soakContext';

const SESSION_FAULT_NAMES = ['failStorage', 'sendBurst', 'freezeTimers', 'loseController'];

/** A run that lacks one of these has left an oracle with nothing to check. */
const REQUIRED_EVENTS = [
  'mapVerified',
  'mapUnverified',
  'restoreChecked',
  'calTpsVerified',
  'setSpoofVerified',
  'firmwareDone',
  'firmwareFailed',
  'sessionEnded',
  'restart',
  'replacePhone',
];

export const MAX_EXTRA_STEP_COUNT = 10_000;

/**
 * Runs `stepCount` random steps, and more until each of `REQUIRED_EVENTS` has occurred. Rejects at
 * the first violation; otherwise returns event counts.
 */
export async function runSoak(seed: number, stepCount: number) {
  const context = await createSoakContext(seed);
  const { app, getBoolean, getInteger, pickElement, violations } = context;
  const oracles = createOracles(context);
  const faults = startFaultInjection(context, oracles);
  const rider = createActionRunner(context, {
    ...createControllerActions(context, oracles),
    ...createMapActions(context, oracles),
    ...createSessionActions(context, oracles),
    ...createBackupActions(context),
  });
  const { restartApp, deleteAllData, replacePhone, checkRecovery } = createAppControl(
    context,
    oracles,
    {
      rider,
      faults,
    },
  );

  const listMissingEvents = () => REQUIRED_EVENTS.filter((name) => !(name in context.eventCounts));
  const isRecording = () => app.services.recorder.store.getState().status === 'recording';

  /** A short pause makes actions race. A long one lets a ride reach its timeout. */
  function pickMaxPauseMs() {
    if (isRecording() && getBoolean(0.03)) return 45_000;
    return getBoolean(0.3) ? 30 : 1500;
  }

  async function runStep() {
    if (getBoolean(0.01)) await restartApp();
    else if (getBoolean(0.005)) await checkRecovery();
    else if (getBoolean(0.002)) await deleteAllData();
    else if (getBoolean(0.003)) await replacePhone();
    else if (isRecording() && getBoolean(0.2)) faults.startAction(pickElement(SESSION_FAULT_NAMES));
    else (getBoolean(0.1) ? faults : rider).startRandomAction();

    const advanceTime = getBoolean(0.02) ? app.time.advanceAsleep : app.time.advance;
    await advanceTime(getInteger(0, pickMaxPauseMs()));
    oracles.mapOracle.checkMatchTag();
    oracles.sessionOracle.checkFlushDelay();
  }

  try {
    for (let index = 0; index < stepCount + MAX_EXTRA_STEP_COUNT; index++) {
      if (violations.length > 0 || (index >= stepCount && listMissingEvents().length === 0)) break;
      await runStep();
    }
    if (violations.length === 0) await checkRecovery().then(restartApp);
    expect(violations).toEqual([]);
    expect(listMissingEvents()).toEqual([]);
  } catch (cause) {
    throw new Error(`seed ${seed} failed after:\n${context.trace.join('\n')}`, { cause });
  }
  return { ...context.eventCounts, virtualSeconds: Math.round(context.getNowMs() / 1000) };
}
