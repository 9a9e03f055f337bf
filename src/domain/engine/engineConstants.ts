/**
 * From a third of the throttle, a lean mixture can damage the engine. This is slightly less, so
 * that a throttle that is held at a third stays above it.
 */
export const UNDER_LOAD_TPS_PCT = 31;

/** Below this the engine is stopped or cranking, and pumps air whatever the throttle. */
export const MIN_RUNNING_RPM = 500;

/** The controller reports AFR on the petrol scale whatever the fuel. */
export const STOICHIOMETRIC_AFR = 14.7;
