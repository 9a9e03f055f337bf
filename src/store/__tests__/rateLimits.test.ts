import { createStore } from 'zustand/vanilla';
import { limitToFrameRate, limitToSlowRate } from '../rateLimits';

test('reports the first change at once, and then only the latest of each display frame', () => {
  const frameCallbacks = [];
  globalThis.requestAnimationFrame = (callback) => frameCallbacks.push(callback);
  const runFrame = () => frameCallbacks.splice(0).forEach((callback) => callback());
  const store = createStore(() => 0);
  const reportedStates = [];
  limitToFrameRate(store).subscribe((state) => reportedStates.push(state));

  for (const state of [1, 2, 3]) store.setState(state);
  expect(reportedStates).toEqual([1]);
  runFrame();
  expect(reportedStates).toEqual([1, 3]);
  runFrame();
  expect(frameCallbacks).toEqual([]);
  store.setState(4);
  expect(reportedStates).toEqual([1, 3, 4]);
});

test('the slow rate reports every fourth change at 20 Hz, and the last', () => {
  jest.useFakeTimers();
  const store = createStore(() => 0);
  const reportedStates = [];
  limitToSlowRate(store).subscribe((state) => reportedStates.push(state));

  for (let state = 1; state <= 10; state++) {
    store.setState(state);
    jest.advanceTimersByTime(50);
  }
  jest.runAllTimers();

  expect(reportedStates).toEqual([4, 8, 10]);
  jest.useRealTimers();
});
