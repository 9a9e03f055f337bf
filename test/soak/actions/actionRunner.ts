import { AppError } from '../../../src/utils/appError';
import type { SoakContext } from '../soakContext';

/** An action stops waiting and cleans up when `signal` is aborted. */
export type WeightedActions = Record<string, [weight: number, (signal: AbortSignal) => unknown]>;

/** Runs actions concurrently. As with a button, an action that is pending does not start again. */
export function createActionRunner(context: SoakContext, actions: WeightedActions) {
  const { app, pickElement, logEvent, checkInvariant } = context;
  const weightedNames = Object.entries(actions).flatMap(([name, [weight]]) =>
    Array<string>(weight).fill(name),
  );
  const pendingNames = new Set<string>();
  let cancellation = new AbortController();

  async function runAction(name: string) {
    if (pendingNames.has(name) || cancellation.signal.aborted) return;
    pendingNames.add(name);
    logEvent(name);
    try {
      await actions[name][1](cancellation.signal);
    } catch (error) {
      checkInvariant(error instanceof AppError, `${name} threw ${error.stack}`);
    }
    pendingNames.delete(name);
  }

  return {
    startAction: (name: string) => void runAction(name),
    startRandomAction: () => void runAction(pickElement(weightedNames)),
    /** Aborts the pending actions, and starts none until `resumeActions`. */
    abortActions: () => cancellation.abort(),
    resumeActions: () => void (cancellation = new AbortController()),
    waitForActions: () =>
      app.time
        .advanceUntil(() => pendingNames.size === 0)
        .catch((cause) => {
          throw new Error(`actions did not settle: ${[...pendingNames].join()}`, { cause });
        }),
  };
}

/** Deletes a random entry of `expectedEntries` through the app. A failed deletion must keep it. */
export async function deleteRandomEntry({ pickElement }: SoakContext, expectedEntries, deleteById) {
  const [id, value] = pickElement<[string, unknown]>([...expectedEntries]) ?? [];
  if (!id) return;
  expectedEntries.delete(id);
  try {
    await deleteById(id);
  } catch (error) {
    expectedEntries.set(id, value);
    throw error;
  }
}
