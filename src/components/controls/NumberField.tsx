import { useRef } from 'react';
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
import { SubmitListener } from './SubmitListener';
import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps extends Omit<TextFieldProps, 'leading' | 'trailing'> {
  /** Selects the keypad and the sign button. The owner validates with `parseNumberInput`. */
  rule: NumberRule;
  unitSymbol?: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Focuses the field at a submission, which scrolls it into view. */
  isFirstError?: boolean;
}

export function NumberField(props: NumberFieldProps) {
  const { rule, unitSymbol, isFirstError, style, ...fieldProps } = props;
  const { label, value, onChangeText } = fieldProps;
  const inputRef = useRef<TextInput>(null);
  /** Describes the number that is being entered. `signedText` is set if ± came before its digits. */
  const entryRef = useRef<{ hasDigits?: boolean; signedText?: string }>({});

  function completeEntry() {
    entryRef.current = {};
    if (isFirstError) inputRef.current?.focus();
  }

  function toggleSign() {
    const text = toggleInputSign(value);
    if (!entryRef.current.hasDigits) entryRef.current.signedText = text;
    onChangeText(text);
  }

  /** Focus selects the whole text, so the first digit would replace a sign that was chosen for it. */
  function handleChangeText(text: string) {
    const isSignPending = value === entryRef.current.signedText;
    entryRef.current = { hasDigits: !isBlankNumberInput(text) };
    onChangeText(isSignPending ? preserveInputSign(value, text) : text);
  }

  // The iOS number pads have no minus key.
  const signButton = rule.min < 0 && (
    <Button isCompact label="±" aria-label={`Change sign of ${label}`} onPress={toggleSign} />
  );
  return (
    <>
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
      <SubmitListener onSubmit={completeEntry} />
    </>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONT_FAMILIES.mono, fontSize: 18, paddingHorizontal: 8 },
});
