import { createContext, use, useEffect, useEffectEvent, useState } from 'react';

/** Provided by a form that stays open after it is submitted. */
export const SubmitCountContext = createContext(0);

/** Calls `onSubmit` after each submission. Unlike a hook, it does not render its field again. */
export function SubmitListener({ onSubmit }: { onSubmit: () => void }) {
  const submitCount = use(SubmitCountContext);
  const [initialCount] = useState(submitCount);
  const handleSubmit = useEffectEvent(onSubmit);
  useEffect(() => {
    if (submitCount !== initialCount) handleSubmit();
  }, [submitCount, initialCount]);
  return null;
}
