import type { ReactNode } from 'react';
import { Button } from '../../../components/controls/Button';
import { EqualColumns } from '../../../components/layout/EqualColumns';
import { NumberField } from '../../../components/controls/NumberField';
import { formatSigned } from '../../../utils/format';
import type { AmountInput } from './useAmountInput';

const STEPS = [-5, -1, 1, 5];

interface AmountFieldProps {
  label: string;
  input: AmountInput;
  /** Why a valid amount cannot be applied. */
  operationError?: string;
  onSubmit: () => void;
  /** Shown before the steppers, so that it stays in view above the keyboard. */
  preview?: ReactNode;
}

/** A number field with steppers, so that most edits need no keyboard. */
export function AmountField({ label, input, operationError, onSubmit, preview }: AmountFieldProps) {
  return (
    <>
      <NumberField
        testID="cell-input"
        label={label}
        unitSymbol="%"
        rule={input.rule}
        value={input.text}
        errorMessage={input.errorMessage ?? operationError}
        submitBehavior="submit"
        onChangeText={input.setText}
        onSubmitEditing={onSubmit}
      />
      {preview}
      <EqualColumns>
        {STEPS.map((step) => (
          <Button
            key={step}
            isCompact
            isRepeatable
            label={formatSigned(step)}
            onPress={() => input.addStep(step)}
          />
        ))}
      </EqualColumns>
    </>
  );
}
