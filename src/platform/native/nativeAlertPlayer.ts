import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import times from 'lodash/times';
import { Platform, Vibration } from 'react-native';
import type { AlertName, AlertPlayer } from '../alertPlayer';
import { ALERT_TONES } from './alertTones';

/** iOS ignores `pulseMs`, so the counts alone tell the alerts apart. */
const VIBRATIONS: Record<AlertName, { pulseCount: number; pulseMs: number }> = {
  leanUnderLoad: { pulseCount: 5, pulseMs: 150 },
  coolantHot: { pulseCount: 4, pulseMs: 500 },
  recordingStopped: { pulseCount: 3, pulseMs: 700 },
  dataLost: { pulseCount: 2, pulseMs: 400 },
  mark: { pulseCount: 1, pulseMs: 100 },
};
const PAUSE_MS = 150;
const IOS_PULSE_MS = 400;

function vibrate(alert: AlertName) {
  const { pulseCount, pulseMs } = VIBRATIONS[alert];
  // Android takes alternating pauses and pulses, and iOS the delays between the starts of pulses.
  const pattern =
    Platform.OS === 'android'
      ? times(pulseCount, () => [pulseMs, PAUSE_MS]).flat()
      : times(pulseCount - 1, () => IOS_PULSE_MS + PAUSE_MS);
  // On iOS a pattern runs on timers, and one that was suspended blocks every later vibration.
  Vibration.cancel();
  Vibration.vibrate([0, ...pattern]);
}

export function createNativeAlertPlayer(): AlertPlayer {
  const activePlayers = new Map<AlertName, AudioPlayer>();
  let isAudioModeSet = false;

  /** Until this is called, an Android player captures the buttons of the rider's headset. */
  function releasePlayer(alert: AlertName) {
    const player = activePlayers.get(alert);
    activePlayers.delete(alert);
    player?.remove();
    player?.release();
  }

  return {
    async play(alert) {
      vibrate(alert);
      if (!isAudioModeSet) {
        await setAudioModeAsync({
          playsInSilentMode: true,
          shouldPlayInBackground: true,
          interruptionMode: 'duckOthers',
        });
        isAudioModeSet = true;
      }

      releasePlayer(alert);
      const player = createAudioPlayer(ALERT_TONES[alert]);
      activePlayers.set(alert, player);
      player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
        if (didJustFinish && activePlayers.get(alert) === player) releasePlayer(alert);
      });
      try {
        player.play();
      } catch (error) {
        releasePlayer(alert);
        throw error;
      }
    },
  };
}
