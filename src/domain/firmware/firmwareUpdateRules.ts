import type { UserMessage } from '../../utils/appError';
import type { ControllerInfo } from '../ecu/device';
import { isDowngrade, isSameVersion } from './firmwareVersion';
import type { FirmwareImage } from '../protocol/firmwareImage';

const MIN_BATTERY_PCT = 30;
const MAX_SHOWN_MODEL_LENGTH = 24;

/** A risk that the rider may accept. */
export type UpdateWarning =
  | { kind: 'downgrade'; fromVersion: string; toVersion: string }
  | { kind: 'lowBattery'; chargePct: number };

export interface ImageRefusal extends UserMessage {
  /** True if nothing is wrong, because the controller runs the image's version. */
  isInstalled?: boolean;
}

/** Returns why `image` must not be sent to `controller`, or null if it may be. */
export function findImageMismatch(
  image: FirmwareImage,
  { model, firmwareVersion }: ControllerInfo,
): ImageRefusal | null {
  if (image.model !== model) {
    const cause = image.model
      ? `It was made for model ${image.model.slice(0, MAX_SHOWN_MODEL_LENGTH)}.`
      : 'It names no controller model.';
    return {
      title: 'The file is not for this controller',
      detail: `${cause} Choose firmware for the ${model}.`,
    };
  }
  if (isSameVersion(image.version, firmwareVersion)) {
    return {
      title: 'This version is already installed',
      detail: `The controller runs ${firmwareVersion}, so there is nothing to send.`,
      isInstalled: true,
    };
  }
  return null;
}

/** An unknown `chargeFraction` gives no warning. */
export function findUpdateWarnings(
  fromVersion: string,
  toVersion: string,
  battery: { chargeFraction: number | null; isCharging: boolean },
): UpdateWarning[] {
  const warnings: UpdateWarning[] = [];
  if (isDowngrade(fromVersion, toVersion))
    warnings.push({ kind: 'downgrade', fromVersion, toVersion });
  if (!battery.isCharging && battery.chargeFraction !== null) {
    const chargePct = Math.round(battery.chargeFraction * 100);
    if (chargePct < MIN_BATTERY_PCT) warnings.push({ kind: 'lowBattery', chargePct });
  }
  return warnings;
}
