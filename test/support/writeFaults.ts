import once from 'lodash/once';
import { replaceFirstTrim } from './mapWrites';

const STEPS = [
  'review',
  'backup',
  'writeFragment',
  'writeCommand',
  'writeReply',
  'readBackCommand',
  'readBackReply',
];
export const LOSS_FAULTS = ['lostCommandFragment', 'lostNotification', 'lostReply', 'lateReply'];
const FAULTS = [...LOSS_FAULTS, 'drop', 'corruptedValue', 'engineStart', 'appKill'];

/** Every fault at every step of a map write. */
export const FAULT_CASES = STEPS.flatMap((step) => FAULTS.map((fault) => ({ step, fault })));

/** Installs hooks that start `fault` at `step`. A loss hits `lossCount` fragments or replies. */
export function scheduleFault(app, { step, fault }, getInteger) {
  const { simulator } = app;
  const injection = { lossCount: getInteger(1, 6), hasStarted: false, restart: null };
  let remainingLossCount = injection.lossCount;
  let skippedFragmentCount = getInteger(0, 3);
  let hasReceivedWrite = false;

  const faultActions = {
    drop: simulator.dropLink,
    engineStart: () => simulator.setOptions({ sensorOverrides: { rpm: 1200 } }),
    appKill: () => (injection.restart = app.restart()),
    corruptedValue() {
      const { trimTable } = simulator.getState();
      // Generated trims are below 50. Between the write and its read-back, the stored table decays.
      if (step === 'writeReply' || step === 'readBackCommand') {
        simulator.setOptions({ trimTable: replaceFirstTrim(trimTable, 50) });
      } else simulator.setOptions({ shouldCorruptWrites: true });
    },
  };
  const startFault = once(() => {
    injection.hasStarted = true;
    faultActions[fault]?.();
  });
  const reportStep = (reachedStep) => reachedStep === step && startFault();
  const shouldInject = (lossFault) =>
    injection.hasStarted && fault === lossFault && remainingLossCount-- > 0;

  simulator.setFaults({
    onCommand({ cmd }) {
      hasReceivedWrite ||= cmd === 'writeMap';
      if (cmd === 'writeMap') reportStep('writeCommand');
      if (cmd === 'readMap') reportStep(hasReceivedWrite ? 'readBackCommand' : 'review');
    },
    getReplyDelayMs({ cmd }) {
      if (hasReceivedWrite) reportStep(cmd === 'writeMap' ? 'writeReply' : 'readBackReply');
      if (shouldInject('lostReply')) return Infinity;
      return shouldInject('lateReply') ? getInteger(1900, 9000) : 0;
    },
    shouldLoseFragment(direction, fragment) {
      if (Buffer.from(fragment).includes('writeMap')) reportStep('writeFragment');
      const lossFault = direction === 'toApp' ? 'lostNotification' : 'lostCommandFragment';
      if (injection.hasStarted && fault === lossFault && skippedFragmentCount-- > 0) return false;
      return shouldInject(lossFault);
    },
  });
  return { injection, reportStep };
}
