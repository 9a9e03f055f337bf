import { useState } from 'react';
import { Button } from '../../src/components/controls/Button';
import type { Simulator } from '../simulator/createSimulator';

const MINUTE_COUNT = 15;

export function SkipAheadButton({ simulator }: { simulator: Simulator }) {
  const [isSkipping, setIsSkipping] = useState(false);

  async function skipAhead() {
    setIsSkipping(true);
    await simulator.skipAhead(MINUTE_COUNT);
    setIsSkipping(false);
  }

  return (
    <Button
      isCompact
      icon="forward"
      label={`Skip ahead ${MINUTE_COUNT} minutes`}
      isBusy={isSkipping}
      onPress={() => void skipAhead()}
    />
  );
}
