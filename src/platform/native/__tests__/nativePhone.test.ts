import { BatteryState, getPowerStateAsync } from 'expo-battery';
import { notificationAsync } from 'expo-haptics';
import { nativePhone } from '../nativePhone';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn().mockResolvedValue(),
}));

test.each([
  [-1, 'UNKNOWN', { chargeFraction: null, isCharging: false }],
  [0, 'CHARGING', { chargeFraction: 0, isCharging: true }],
  [Math.fround(0.35), 'UNPLUGGED', { chargeFraction: 0.35, isCharging: false }],
  [0.8, 'NOT_CHARGING', { chargeFraction: 0.8, isCharging: true }],
  [1, 'FULL', { chargeFraction: 1, isCharging: true }],
])('battery level %p in state %s is %j', async (batteryLevel, stateName, expected) => {
  const batteryState = BatteryState[stateName];
  jest.mocked(getPowerStateAsync).mockResolvedValue({ batteryLevel, batteryState });

  expect(await nativePhone.getBatteryStatus()).toEqual(expected);
});

test('each pattern has its feedback type', () => {
  for (const pattern of ['success', 'rejection']) nativePhone.playHaptic(pattern);

  expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success'], ['error']]);
});
