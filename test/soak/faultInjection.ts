import { createActionRunner } from './actions/actionRunner';
import { createFaultActions } from './actions/faultActions';
import type { Oracles } from './oracles/createOracles';
import type { SoakContext } from './soakContext';

/** A write lasts a fraction of a step, so faults also start at the arrival of its commands. */
const COMMAND_FAULT_PROBABILITIES = {
  writeMap: 0.5,
  calTps: 0.5,
  setSpoof: 0.2,
  fwChunk: 0.1,
  fwEnd: 0.7,
  getInfo: 0.02,
  readMap: 0.02,
};

/** The faults that a write is most sensitive to. An engine start matters only before a retry. */
const COMMAND_FAULT_COMBINATIONS = [
  ['corruptWrites'],
  ['corruptWrites', 'delayReplies'],
  ['runEngine', 'delayReplies'],
  ['failStorage'],
];

/** Installs the simulators' fault hooks, and returns the runner of the faults. */
export function startFaultInjection(context: SoakContext, oracles: Oracles) {
  const { app, getBoolean, pickElement } = context;
  const { faultActions, radioFaults } = createFaultActions(context, oracles);
  const faults = createActionRunner(context, faultActions);
  for (const [deviceId, simulator] of Object.entries(app.simulators)) {
    simulator.setFaults({
      onCommand({ cmd }) {
        oracles.writeOracle.checkCommand(deviceId, cmd);
        if (!getBoolean(COMMAND_FAULT_PROBABILITIES[cmd] ?? 0)) return;
        if (getBoolean(0.3)) faults.startRandomAction();
        else pickElement(COMMAND_FAULT_COMBINATIONS).forEach(faults.startAction);
      },
      shouldLoseFragment: () => radioFaults.isLosingFragments && getBoolean(0.15),
      getReplyDelayMs: () => (radioFaults.isDelayingReplies ? pickElement([2500, Infinity]) : 0),
    });
  }
  return faults;
}
