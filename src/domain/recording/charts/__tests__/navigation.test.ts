import { findAdjacentEventIndex, findCurrentEventIndex } from '../eventStepping';
import { findSnapVertex } from '../snapping';
import { createWindow } from '../timeWindow';

describe('findSnapVertex', () => {
  const spikeHeights = { 100: 60, 106: 30, 94: -25 };
  const vertices = Array.from({ length: 200 }, (_, x) => ({ x, y: 70 - (spikeHeights[x] ?? 0) }));

  test.each([
    ['the foot of a spike', { x: 101, y: 70 }, 100],
    ['beside the tip of a spike', { x: 90, y: 12 }, 100],
    ['a smaller spike next to it', { x: 106, y: 40 }, 106],
    ['a dip next to it', { x: 97, y: 95 }, 94],
    ['the flat line', { x: 150, y: 20 }, 150],
    ['no line', { x: 230, y: 70 }, undefined],
  ])('a touch on %s', (_name, touch, expectedX) => {
    expect(findSnapVertex(vertices, touch)?.x).toBe(expectedX);
  });
});

test.each([
  [60_000, 100, 30_000, [27_500, 32_500]],
  [60_000, 10_000, 59_000, [50_000, 60_000]],
  [60_000, 1e9, 1000, [0, 60_000]],
  [2000, 100, 1000, [0, 2000]],
])(
  'in a ride of %d ms, a window of %d ms around %d ms is %j',
  (endMs, durationMs, anchorMs, expected) => {
    expect(Object.values(createWindow({ startMs: 0, endMs }, durationMs, anchorMs))).toEqual(
      expected,
    );
  },
);

test('stepping visits every event in both directions, also two with the same focus', () => {
  const events = [1000, 5000, 5000, 9000].map((t) => ({ startMs: t - 500, endMs: t, focusMs: t }));
  let position = { cursorMs: 0, eventIndex: -1 };

  const visitedIndices = [1, 1, 1, 1, 1, -1, -1, -1, -1].map((direction) => {
    const eventIndex = findAdjacentEventIndex(events, position, direction);
    if (eventIndex < 0) return null;
    position = { cursorMs: events[eventIndex].focusMs, eventIndex };
    return findCurrentEventIndex(events, position);
  });

  expect(visitedIndices).toEqual([0, 1, 2, 3, null, 2, 1, 0, null]);
});
