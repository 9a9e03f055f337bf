import type { Clock } from '../../platform/clock';
import type { Advertisement } from '../../platform/ecuTransport';

/** A controller advertises many times a second, which is too fast to read. */
const MIN_UPDATE_INTERVAL_MS = 1000;

/**
 * Returns the listener for one scan. `onChange` receives one advertisement for each controller, in
 * the order of discovery. A packet without a name or an RSSI keeps the known one.
 */
export function createAdvertisementCollector(
  clock: Clock,
  onChange: (advertisements: Advertisement[]) => void,
): (advertisement: Advertisement) => void {
  const entries = new Map<string, { advertisement: Advertisement; updatedMs: number }>();

  return ({ deviceId, name, rssiDbm }) => {
    const nowMs = clock.getMonotonicMs();
    const previous = entries.get(deviceId);
    const advertisement = {
      deviceId,
      name: name ?? previous?.advertisement.name ?? null,
      rssiDbm: rssiDbm ?? previous?.advertisement.rssiDbm ?? null,
    };
    const isNameUnchanged = previous?.advertisement.name === advertisement.name;
    if (isNameUnchanged && nowMs - previous.updatedMs < MIN_UPDATE_INTERVAL_MS) return;

    entries.set(deviceId, { advertisement, updatedMs: nowMs });
    onChange(Array.from(entries.values(), (entry) => entry.advertisement));
  };
}
