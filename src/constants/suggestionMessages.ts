import type { CellStatus } from '../domain/trimSuggestion/cellReview';
import type { Finding } from '../domain/trimSuggestion/findings';
import { CHANGE_LIMITS } from '../domain/trimSuggestion/thresholds';
import type { UserMessage } from '../utils/appError';

export interface SuggestionMessage extends UserMessage {
  tone: 'secondary' | 'success' | 'warning' | 'danger';
}

export const FINDING_MESSAGES: Record<Finding, SuggestionMessage> = {
  leanUnderLoad: {
    tone: 'danger',
    title: 'Lean under load',
    detail:
      'This can damage the engine, so go gently there. If more fuel does not cure it, check the fuel supply and look for air leaks.',
  },
  leanPastMeasuring: {
    tone: 'danger',
    title: 'Too lean to measure',
    detail:
      'Find the cause before you ride hard: the fuel supply, an air leak or a misfire. The trim stays as it is.',
  },
  unresponsive: {
    tone: 'warning',
    title: 'Trim had no effect',
    detail:
      'The mixture did not follow an earlier change, so it is left alone. Look for an exhaust leak or secondary air; under load, check the fuel supply.',
  },
  richPastMeasuring: {
    tone: 'warning',
    title: 'Too rich to measure',
    detail:
      'A faulty wideband reads the same, so the trim stays as it is. Check the sensor and its wiring. If they are sound, remove fuel by hand and ride again.',
  },
  changesSuggested: {
    tone: 'secondary',
    title: 'Partly lean, partly rich',
    detail: `One round adds at most ${CHANGE_LIMITS.maxIncrease} and removes at most ${CHANGE_LIMITS.maxDecrease}. Write it, then ride again.`,
  },
  closedLoop: {
    tone: 'secondary',
    title: 'Closed loop',
    detail: 'The bike holds its own mixture there and would undo any trim, so it is left alone.',
  },
  tooLittleData: {
    tone: 'warning',
    title: 'Too little data',
    detail: 'Ride for ten minutes or more with a warm engine, in several gears.',
  },
  onTarget: {
    tone: 'success',
    title: 'On target where measured',
    detail: 'Cells that show 0 are right. Those with ? or a dash were not tested.',
  },
  throttleRestsOpen: {
    tone: 'warning',
    title: 'Calibrate the throttle',
    detail:
      'It reads above 0 % when closed, which Mainjet has allowed for. Calibrate it in TPS and Spoof.',
  },
  noCoolantSensor: {
    tone: 'secondary',
    title: 'First 5 minutes left out',
    detail: 'With no coolant sensor, Mainjet cannot tell when the engine is warm.',
  },
};

/** The grid shows `label` in place of a number. */
export const CELL_MESSAGES: Record<CellStatus, SuggestionMessage & { label?: string }> = {
  needsMoreFuel: { tone: 'secondary', title: 'Leaner than target', detail: 'It needs more fuel.' },
  needsLessFuel: { tone: 'secondary', title: 'Richer than target', detail: 'It needs less fuel.' },
  tapered: {
    tone: 'secondary',
    title: 'Follows its neighbours',
    detail: 'It was not measured, and gains fuel so that the map has no step.',
  },
  onTarget: { tone: 'success', title: 'On target', detail: 'Measured, and right as it is.' },
  reverted: {
    tone: 'secondary',
    title: 'On target as you rode it',
    detail: 'The suggestion goes back to that trim.',
  },
  applied: {
    label: '✓',
    tone: 'success',
    title: 'Change applied',
    detail: 'Once it is on the bike, ride again to check it.',
  },
  editKept: {
    label: 'kept',
    tone: 'secondary',
    title: 'Your richer trim is kept',
    detail: 'Fuel is removed only where the ride was measured rich.',
  },
  removalWithheld: {
    label: 'rich?',
    tone: 'secondary',
    title: 'Reads rich, but not for certain',
    detail: 'Removing fuel takes more evidence than adding it. Ride here again.',
  },
  leanAtTimes: {
    label: 'lean!',
    tone: 'danger',
    title: 'Lean at times under load',
    detail:
      'Its average is right, so a trim is no cure. Find the cause: the fuel supply, an air leak or a misfire.',
  },
  atTrimLimit: {
    label: 'limit',
    tone: 'warning',
    title: 'The trim is at its limit',
    detail: 'It is still off target. Look for a fault in the engine or the sensor.',
  },
  tooLittleData: {
    label: '?',
    tone: 'secondary',
    title: 'Too little data',
    detail: 'The readings are too few or too scattered to act on. Ride here for longer.',
  },
  notMeasured: {
    label: '–',
    tone: 'secondary',
    title: 'Not measured',
    detail: 'There was no usable riding here, so it stays as it is.',
  },
  rowOff: {
    label: 'off',
    tone: 'secondary',
    title: 'Row switched off',
    detail: 'Switch it on in Targets to tune it.',
  },
  leanPastMeasuring: { label: 'lean!', ...FINDING_MESSAGES.leanPastMeasuring },
  richPastMeasuring: { label: 'rich!', ...FINDING_MESSAGES.richPastMeasuring },
  closedLoop: { label: 'loop', ...FINDING_MESSAGES.closedLoop },
  unresponsive: { label: 'stuck', ...FINDING_MESSAGES.unresponsive },
};
