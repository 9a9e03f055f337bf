/** Advertised by the controller. */
export const SERVICE_UUID = '52070001-32d8-483e-91b5-6bd5e3ab9c79';
/** Write with response. */
export const COMMAND_CHARACTERISTIC_UUID = '52070002-32d8-483e-91b5-6bd5e3ab9c79';
/** Notify. Carries replies as well as telemetry. */
export const TELEMETRY_CHARACTERISTIC_UUID = '52070003-32d8-483e-91b5-6bd5e3ab9c79';

export const MIN_MTU = 23;
/** The largest MTU whose fragments fit one link-layer packet. */
export const PREFERRED_MTU = 247;
const ATT_HEADER_BYTE_COUNT = 3;

export function getMaxFragmentByteCount(mtu: number): number {
  return Math.min(mtu, PREFERRED_MTU) - ATT_HEADER_BYTE_COUNT;
}
