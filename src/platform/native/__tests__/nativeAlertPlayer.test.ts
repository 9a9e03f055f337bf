import { Vibration } from 'react-native';
import { installFakeExpoAudio } from '../../../../test/support/native/fakeExpoAudio';
import { createVirtualTime } from '../../../../test/support/virtualTime';
import { ALERT_TONES } from '../alertTones';
import { createNativeAlertPlayer } from '../nativeAlertPlayer';

function createFixture() {
  const time = createVirtualTime();
  jest.mocked(Vibration.vibrate).mockClear();
  return { time, audio: installFakeExpoAudio(time.controllerClock), ...createNativeAlertPlayer() };
}

test('each alert has its own number of vibration pulses', async () => {
  const { play } = createFixture();

  for (const alert of Object.keys(ALERT_TONES)) await play(alert);

  const patternLengths = jest.mocked(Vibration.vibrate).mock.calls.map(([{ length }]) => length);
  expect(new Set(patternLengths).size).toBe(5);
});

test('a tone replaces only itself, and every player is released at its end', async () => {
  const { time, audio, play } = createFixture();

  await play('leanUnderLoad');
  await time.advance(1000);
  await play('leanUnderLoad');
  await play('mark');
  await time.advance(1000);
  expect(audio.unreleasedPlayerCount).toBe(2);

  await time.advance(1000);
  expect(audio.unreleasedPlayerCount).toBe(0);
});

test('a refused tone still vibrates, holds no player and does not affect the next', async () => {
  const { audio, play } = createFixture();

  audio.isSessionRefused = true;
  await expect(play('coolantHot')).rejects.toThrow('session activation failed');
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  expect(audio.unreleasedPlayerCount).toBe(0);

  audio.isSessionRefused = false;
  await play('coolantHot');
  expect(audio.playedTones).toHaveLength(1);
});
