import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useServices } from './useServices';

export interface Action<Arguments extends unknown[] = []> {
  run: (...taskArguments: Arguments) => void;
  isPending: boolean;
}

/** Runs what a tap starts. A tap while it is pending is ignored, and a failure opens a dialog. */
export function useAction<Arguments extends unknown[]>(
  task: (...taskArguments: Arguments) => unknown,
): Action<Arguments> {
  const { dialogs, phone } = useServices();
  // `isPending` changes one render later, which is too late for a double tap.
  const isRunningRef = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: async (taskArguments: Arguments) => {
      await task(...taskArguments);
    },
    onError(error) {
      phone.playHaptic('rejection');
      dialogs.showError(error);
    },
    onSettled() {
      isRunningRef.current = false;
    },
  });

  return {
    isPending,
    run(...taskArguments) {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      mutate(taskArguments);
    },
  };
}
