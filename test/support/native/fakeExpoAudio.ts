import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { Clock } from '../../../src/platform/clock';
import { createEmitter } from '../../../src/utils/emitter';

const TONE_DURATION_MS = 1500;

/** Records each tone with the audio mode in which it started. As on iOS, `play` can throw. */
export function installFakeExpoAudio(clock: Clock) {
  const audio = { playedTones: [], unreleasedPlayerCount: 0, isSessionRefused: false };
  let mode = {};
  jest.mocked(setAudioModeAsync).mockImplementation(async (newMode) => void (mode = newMode));
  jest.mocked(createAudioPlayer).mockImplementation((source) => {
    const statusUpdates = createEmitter();
    audio.unreleasedPlayerCount++;
    return {
      addListener: (_eventName, listener) => ({ remove: statusUpdates.subscribe(listener) }),
      play() {
        if (audio.isSessionRefused) throw new Error('session activation failed');
        audio.playedTones.push({ source, ...mode });
        statusUpdates.emit({ didJustFinish: false });
        clock.startTimer(TONE_DURATION_MS, () => statusUpdates.emit({ didJustFinish: true }));
      },
      remove() {},
      release: () => audio.unreleasedPlayerCount--,
    };
  });
  return audio;
}
