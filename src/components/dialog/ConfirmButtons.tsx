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
  return (
    <EqualColumns>
      <Button label={options.cancelLabel ?? 'Cancel'} isDisabled={isBusy} onPress={onCancel} />
      <Button
        testID="confirm-button"
        label={options.confirmLabel}
        variant={options.isDestructive ? 'danger' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
    </EqualColumns>
  );
}
