import fc from 'fast-check';

const createAxisArbitrary = (valueArbitrary: fc.Arbitrary<number>) =>
  fc
    .uniqueArray(valueArbitrary, { minLength: 1, maxLength: 16, size: 'max' })
    .map((values) => values.sort((first, second) => first - second));

const createFixedArrayArbitrary = <Value>(arbitrary: fc.Arbitrary<Value>, length: number) =>
  fc.array(arbitrary, { minLength: length, maxLength: length });

/** Any valid table, from 1 × 1 to 16 × 16. */
export const trimTableArbitrary = fc
  .tuple(
    createAxisArbitrary(fc.integer({ min: 0, max: 20_000 })),
    createAxisArbitrary(fc.integer({ min: 0, max: 200 }).map((halfPct) => halfPct / 2)),
  )
  .chain(([rpmBreakpoints, tpsBreakpoints]) =>
    createFixedArrayArbitrary(
      createFixedArrayArbitrary(fc.integer({ min: -50, max: 50 }), rpmBreakpoints.length),
      tpsBreakpoints.length,
    ).map((cells) => ({ rpmBreakpoints, tpsBreakpoints, cells })),
  );
