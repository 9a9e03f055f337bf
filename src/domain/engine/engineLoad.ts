/**
 * From a third of the throttle, a lean mixture can damage the engine. This is slightly less, so
 * that a throttle that is held at a third stays above it.
 */
export const UNDER_LOAD_TPS_PCT = 31;
