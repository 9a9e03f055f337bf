/** The lowest RSSI for two, three and four bars. */
const BAR_THRESHOLDS_DBM = [-85, -75, -65];

export const MAX_SIGNAL_BAR_COUNT = BAR_THRESHOLDS_DBM.length + 1;

/** From 1 to `MAX_SIGNAL_BAR_COUNT`, or 0 if the phone reported no RSSI. */
export function getSignalBarCount(rssiDbm: number | null): number {
  if (rssiDbm === null) return 0;
  return 1 + BAR_THRESHOLDS_DBM.filter((thresholdDbm) => rssiDbm >= thresholdDbm).length;
}
