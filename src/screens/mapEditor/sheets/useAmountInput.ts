import { useState } from 'react';
import {
  isBlankNumberInput,
  parseNumberInput,
  stepNumberInput,
  type NumberRule,
} from '../../../domain/input/numberInput';
import { useServices } from '../../../hooks/useServices';

export type AmountInput = ReturnType<typeof useAmountInput>;

/** The state of an `AmountField`. */
export function useAmountInput(initialText: string, rule: NumberRule) {
  const { phone } = useServices();
  const [{ text, isRejected }, setState] = useState({ text: initialText, isRejected: false });
  const result = parseNumberInput(text, rule);

  const setText = (newText: string) => setState({ text: newText, isRejected: false });

  function rejectText() {
    phone.playHaptic('rejection');
    setState({ text, isRejected: true });
  }

  function addStep(step: number) {
    const sum = stepNumberInput(text, step, rule);
    if (sum.isValid) setText(String(sum.value));
    else rejectText();
  }

  return {
    rule,
    text,
    /** Undefined while the text is invalid. */
    value: result.value,
    // Blank text is an error only once it is submitted, since every entry starts from it.
    errorMessage: isRejected || !isBlankNumberInput(text) ? result.message : undefined,
    isChanged: text !== initialText,
    setText,
    addStep,
    rejectText,
  };
}
