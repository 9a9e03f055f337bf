import { DOUBLE_TAP_INTERVAL_MS } from '../../constants/gestures';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import type { ConfirmOptions } from '../../store/dialogStore';
import { Button } from '../controls/Button';
import { EqualColumns } from '../layout/EqualColumns';

interface ConfirmButtonsProps {
  options: ConfirmOptions;
  isBusy?: boolean;
  onCancel: () => void;
  onConfirm: () => void;
}

export function ConfirmButtons({ options, isBusy, onCancel, onConfirm }: ConfirmButtonsProps) {
  // The button can open under the rider's finger, where a double tap would confirm unread.
  const canConfirm = useDelayedFlag(true, DOUBLE_TAP_INTERVAL_MS);
  return (
    <EqualColumns>
      <Button label={options.cancelLabel ?? 'Cancel'} isDisabled={isBusy} onPress={onCancel} />
      <Button
        testID="confirm-button"
        label={options.confirmLabel}
        variant={options.isDestructive ? 'danger' : 'primary'}
        isBusy={isBusy}
        isDisabled={!canConfirm}
        onPress={onConfirm}
      />
    </EqualColumns>
  );
}
