import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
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
}

export function NumberField({ rule, unitSymbol, style, ...fieldProps }: NumberFieldProps) {
  const { label, value, onChangeText } = fieldProps;
  const [toggledText, setToggledText] = useState<string | null>(null);

  function toggleSign() {
    const text = toggleInputSign(value);
    setToggledText(text);
    onChangeText(text);
  }

  /** Focus selects the whole text, so the first digit would replace a sign that was just chosen. */
  function handleChangeText(text: string) {
    setToggledText(null);
    onChangeText(value === toggledText ? preserveInputSign(value, text) : text);
  }

  // The iOS number pads have no minus key.
  const signButton = rule.min < 0 && (
    <Button isCompact label="±" aria-label={`Change sign of ${label}`} onPress={toggleSign} />
  );
  return (
    <TextField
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
  input: { fontFamily: FONT_FAMILIES.mono, fontSize: 18 },
});
