import { compare } from 'compare-versions';

export const OLDEST_SUPPORTED_VERSION = '0.5.0';
const FIRST_WIDEBAND_STATUS_VERSION = '0.42.0';

export function isFirmwareSupported(version: string): boolean {
  return compare(version, OLDEST_SUPPORTED_VERSION, '>=');
}

/** True if `status` frames carry the wideband state; older firmware is polled with `wbStatus`. */
export function hasWidebandInStatus(version: string): boolean {
  return compare(version, FIRST_WIDEBAND_STATUS_VERSION, '>=');
}

/** "0.43" and "0.43.0" are the same version. */
export function isSameVersion(version: string, otherVersion: string): boolean {
  return compare(version, otherVersion, '=');
}

export function isDowngrade(fromVersion: string, toVersion: string): boolean {
  return compare(toVersion, fromVersion, '<');
}
