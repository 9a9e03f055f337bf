/** Holds at most one value, until it is taken. */
export function createSlot<Value>() {
  const values: Value[] = [];
  return {
    put: (value: Value) => void (values[0] = value),
    take: () => values.pop(),
  };
}
