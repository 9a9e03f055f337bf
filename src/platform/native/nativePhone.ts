import { nativeApplicationVersion } from 'expo-application';
import { BatteryState, getPowerStateAsync } from 'expo-battery';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import noop from 'lodash/noop';
import type { Phone } from '../phone';
import { createScreenWakeLock } from './screenWakeLock';

/** `NOT_CHARGING` is a connected charger that battery protection has paused. */
const PLUGGED_IN_STATES = [BatteryState.CHARGING, BatteryState.FULL, BatteryState.NOT_CHARGING];

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  rejection: NotificationFeedbackType.Error,
};

/** Haptics reject without a vibrator, which no caller can remedy. */
export const nativePhone: Phone = {
  appVersion: nativeApplicationVersion ?? 'unknown',

  async getBatteryStatus() {
    const { batteryLevel, batteryState } = await getPowerStateAsync();
    return {
      // The native level is a 32-bit float, in which 35 % is less than 0.35.
      chargeFraction: batteryLevel < 0 ? null : Math.round(batteryLevel * 100) / 100,
      isCharging: PLUGGED_IN_STATES.includes(batteryState),
    };
  },

  playHaptic(pattern) {
    notificationAsync(FEEDBACK_TYPES[pattern]).catch(noop);
  },

  keepScreenAwake: createScreenWakeLock(),
};
