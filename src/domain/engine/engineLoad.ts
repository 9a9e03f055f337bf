/** From this throttle, a lean mixture can damage the engine. */
export const UNDER_LOAD_TPS_PCT = 33;
