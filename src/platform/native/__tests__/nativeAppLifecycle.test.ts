import { installFakeAppState } from '../../../../test/support/native/fakeAppState';
import { nativeAppLifecycle } from '../nativeAppLifecycle';

test('emits each change until unsubscribed, and counts inactive as foreground', () => {
  const setAppState = installFakeAppState();
  const listener = jest.fn();
  const unsubscribe = nativeAppLifecycle.onForegroundChange(listener);

  const values = ['inactive', 'active', 'background', 'inactive', 'active'].map((state) => {
    setAppState(state);
    return nativeAppLifecycle.isForeground();
  });
  unsubscribe();
  setAppState('background');

  expect(values).toEqual([true, true, false, true, true]);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
