import { createUpdateQueue } from '../updateQueue';

function createQueue() {
  const timers = new Set<() => void>();
  const enqueueUpdate = createUpdateQueue({
    getMonotonicMs: () => 0,
    getWallMs: () => 0,
    startTimer(_delayMs, callback) {
      timers.add(callback);
      return () => timers.delete(callback);
    },
  });
  /** As after a long render, when every pending timer is due. */
  function runPendingTimers() {
    const callbacks = [...timers];
    timers.clear();
    for (const callback of callbacks) callback();
  }
  return { timers, enqueueUpdate, runPendingTimers };
}

test('runs one update for each timer, in order, and skips a cancelled one', () => {
  const { timers, enqueueUpdate, runPendingTimers } = createQueue();
  const updatedIndices: number[] = [];
  const enqueueIndex = (index: number) => enqueueUpdate(() => updatedIndices.push(index));
  enqueueIndex(0);
  const cancelUpdate = enqueueIndex(1);
  enqueueIndex(2);
  cancelUpdate();

  runPendingTimers();
  expect(updatedIndices).toEqual([0]);
  runPendingTimers();
  expect(updatedIndices).toEqual([0, 2]);
  expect(timers.size).toBe(0);
});

test('cancels its timer with the last update', () => {
  const { timers, enqueueUpdate } = createQueue();
  const cancelUpdate = enqueueUpdate(jest.fn());
  cancelUpdate();
  expect(timers.size).toBe(0);
});
