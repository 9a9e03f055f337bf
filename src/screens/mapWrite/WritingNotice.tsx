import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useState } from 'react';
import { Notice } from '../../components/feedback/Notice';
import { useServices } from '../../hooks/useServices';

/** Keeps the rider on the screen during a write. It opens no dialog, which would cover the outcome. */
export const WritingNotice = memo(function WritingNotice() {
  const { phone } = useServices();
  const navigation = useNavigation();
  const [hasTriedToLeave, setHasTriedToLeave] = useState(false);

  // `useLeaveGuard` changes a context of the whole stack, which would re-render the covered editor.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        event.preventDefault();
        phone.playHaptic('rejection');
        setHasTriedToLeave(true);
      }),
    [navigation, phone],
  );

  return hasTriedToLeave ? (
    <Notice
      tone="warning"
      title="Wait for the result"
      detail="You can leave once the write is checked."
    />
  ) : (
    <Notice
      tone="secondary"
      title="Keep the ignition on"
      detail="Stay close, and do not start the engine."
    />
  );
});
