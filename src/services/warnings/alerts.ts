import type { AlertName } from '../../platform/alertPlayer';
import { AppError } from '../../utils/appError';
import type { PreferencesService } from '../preferences/preferencesService';
import type { ServiceContext } from '../serviceContext';

const SOUND_FAILURE_MESSAGE = {
  title: 'Could not play the sound',
  detail: 'A call may be using the speaker. Try again when it has ended.',
};

export interface Alerts {
  /** Does nothing if the rider has switched alerts off. A failure is only logged. */
  sound: (alert: AlertName) => void;
  /** Plays `alert` whatever the switch says, and rejects if that fails. */
  preview: (alert: AlertName) => Promise<void>;
}

export function createAlerts({
  alertPlayer,
  logger,
  preferences,
}: ServiceContext & { preferences: PreferencesService }): Alerts {
  return {
    sound(alert) {
      if (!preferences.store.getState().isAlertSoundEnabled) return;
      alertPlayer.play(alert).then(
        () => logger.logEvent(`alert ${alert} sounded`),
        (error: unknown) => logger.logError(`alert ${alert}`, error),
      );
    },
    preview: (alert) =>
      alertPlayer.play(alert).catch((cause: unknown) => {
        throw new AppError(`alertPlayer.play(${alert}) failed`, SOUND_FAILURE_MESSAGE, { cause });
      }),
  };
}
