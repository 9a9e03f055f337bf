import type { ReactNode, Ref } from 'react';
import { TextInput, View, type FocusEvent, type TextInputProps } from 'react-native';
import { CONTROL_RADIUS } from '../../theme/metrics';
import { createThemedStyles, usePalette } from '../../theme/paletteContext';
import { FONT_FAMILIES } from '../../theme/typography';
import { AppText } from '../text/AppText';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** For a field under a column heading. `label` remains its accessible name. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField(props: TextFieldProps) {
  const { label, isLabelHidden, errorMessage, leading, trailing, style, ...inputProps } = props;
  const styles = useStyles();
  const palette = usePalette();

  /**
   * The native `selectTextOnFocus` selects again at a layout change on Android, so that the second
   * digit replaces the first, and does nothing with `autoFocus` on iOS.
   */
  function handleFocus(event: FocusEvent) {
    const input = event.currentTarget as unknown as Pick<TextInput, 'setSelection'>;
    if (props.selectTextOnFocus) input.setSelection(0, props.value?.length ?? 0);
    props.onFocus?.(event);
  }

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" tone="secondary">
          {label}
        </AppText>
      )}
      <View style={styles.row}>
        {leading}
        <TextInput
          aria-label={label}
          autoCorrect={false}
          disableFullscreenUI
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={1.6}
          placeholderTextColor={palette.secondary}
          returnKeyType="done"
          {...inputProps}
          selectTextOnFocus={false}
          onFocus={handleFocus}
          style={[styles.input, errorMessage !== undefined && styles.invalidInput, style]}
        />
        {trailing}
      </View>
      {errorMessage !== undefined && (
        <AppText role="alert" aria-live="polite" variant="caption" tone="danger">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 12,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.background,
    color: palette.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
  },
  invalidInput: { borderColor: palette.danger },
}));
