import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import {
  isBlankNumberInput,
  preserveInputSign,
  toggleInputSign,
  type NumberRule,
} from '../../domain/input/numberInput';
import { FONT_FAMILIES } from '../../theme/typography';
import { AppText } from '../text/AppText';
import { Button } from './Button';
import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps extends Omit<TextFieldProps, 'leading' | 'trailing'> {
  /** Selects the keypad and the sign button. The owner validates with `parseNumberInput`. */
  rule: NumberRule;
  unitSymbol?: string;
  value: string;
  onChangeText: (text: string) => void;
  /** For a form that stays open after it is submitted. Each submission completes the number. */
  submitCount?: number;
  /** Focuses the field at a submission, which scrolls it into view. */
  isFirstError?: boolean;
}

export function NumberField(props: NumberFieldProps) {
  const { rule, unitSymbol, submitCount = 0, isFirstError, style, ...fieldProps } = props;
  const { label, value, onChangeText } = fieldProps;
  const inputRef = useRef<TextInput>(null);
  /** Describes the number that is being entered. `signedText` is set if ± came before its digits. */
  const entryRef = useRef<{ submitCount: number; hasDigits?: boolean; signedText?: string }>({
    submitCount,
  });

  const completeEntry = useEffectEvent(() => {
    entryRef.current = { submitCount };
    if (isFirstError) inputRef.current?.focus();
  });
  useEffect(() => {
    if (submitCount !== entryRef.current.submitCount) completeEntry();
  }, [submitCount]);

  function toggleSign() {
    const text = toggleInputSign(value);
    if (!entryRef.current.hasDigits) entryRef.current.signedText = text;
    onChangeText(text);
  }

  /** Focus selects the whole text, so the first digit would replace a sign that was chosen for it. */
  function handleChangeText(text: string) {
    const isSignPending = value === entryRef.current.signedText;
    entryRef.current = { submitCount, hasDigits: !isBlankNumberInput(text) };
    onChangeText(isSignPending ? preserveInputSign(value, text) : text);
  }

  // The iOS number pads have no minus key.
  const signButton = rule.min < 0 && (
    <Button isCompact label="±" aria-label={`Change sign of ${label}`} onPress={toggleSign} />
  );
  return (
    <TextField
      ref={inputRef}
      inputMode={rule.decimalPlaces > 0 ? 'decimal' : 'numeric'}
      selectTextOnFocus
      leading={signButton}
      trailing={unitSymbol !== undefined && <AppText tone="secondary">{unitSymbol}</AppText>}
      {...fieldProps}
      onChangeText={handleChangeText}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONT_FAMILIES.mono, fontSize: 18, paddingHorizontal: 8 },
});
