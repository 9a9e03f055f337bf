export type RejectionReason = keyof RejectionCounts;

export type RejectionCounts = ReturnType<typeof createRejectionCounts>;

export function createRejectionCounts() {
  return {
    engineStopped: 0,
    engineCold: 0,
    engineJustStarted: 0,
    throttleUncalibrated: 0,
    afrMissing: 0,
    overrun: 0,
    afrSaturated: 0,
    afrConstant: 0,
    throttleTransient: 0,
    gap: 0,
    rowDisabled: 0,
  };
}
