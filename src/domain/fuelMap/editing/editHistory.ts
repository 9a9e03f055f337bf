export interface EditHistory<State> {
  past: State[];
  present: State;
  future: State[];
}

export function createHistory<State>(present: State): EditHistory<State> {
  return { past: [], present, future: [] };
}

export function pushEdit<State>(history: EditHistory<State>, present: State): EditHistory<State> {
  return { past: [...history.past, history.present], present, future: [] };
}

export function undoEdit<State>(history: EditHistory<State>): EditHistory<State> {
  const { past, present, future } = history;
  const previous = past.at(-1);
  if (previous === undefined) return history;
  return { past: past.slice(0, -1), present: previous, future: [present, ...future] };
}

export function redoEdit<State>(history: EditHistory<State>): EditHistory<State> {
  const [next, ...future] = history.future;
  return next === undefined ? history : { ...pushEdit(history, next), future };
}

export function transformHistoryStates<State>(
  { past, present, future }: EditHistory<State>,
  transformState: (state: State) => State,
): EditHistory<State> {
  return {
    past: past.map(transformState),
    present: transformState(present),
    future: future.map(transformState),
  };
}
