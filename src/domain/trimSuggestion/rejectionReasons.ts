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
    revLimiter: 0,
    leanSpike: 0,
    gap: 0,
    rowDisabled: 0,
  };
}

/** The reasons that occurred, most frequent first. */
export function listRejections(counts: RejectionCounts) {
  return (Object.keys(counts) as RejectionReason[])
    .map((reason) => ({ reason, sampleCount: counts[reason] }))
    .filter(({ sampleCount }) => sampleCount > 0)
    .sort((first, second) => second.sampleCount - first.sampleCount);
}
