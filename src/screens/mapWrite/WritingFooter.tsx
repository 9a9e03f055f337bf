import { useState } from 'react';
import { Notice } from '../../components/Notice';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServices } from '../../hooks/useServices';

/** Keeps the rider on the screen during a write. It opens no dialog, which would cover the outcome. */
export function WritingFooter() {
  const { phone } = useServices();
  const [hasTriedToLeave, setHasTriedToLeave] = useState(false);
  useLeaveGuard(true, () => {
    phone.playHaptic('rejection');
    setHasTriedToLeave(true);
    return Promise.resolve(false);
  });

  return hasTriedToLeave ? (
    <Notice
      tone="warning"
      title="Wait for the result"
      detail="You can leave as soon as the write has been checked."
    />
  ) : (
    <Notice
      tone="secondary"
      title="Keep the ignition on"
      detail="Stay close to the bike and do not start the engine."
    />
  );
}
