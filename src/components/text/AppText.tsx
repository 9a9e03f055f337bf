import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';
import { TEXT_VARIANTS, type TextVariant } from '../../theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: ColorName;
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);

export function AppText({ variant = 'body', tone = 'text', style, ...textProps }: AppTextProps) {
  const color = usePalette()[tone];
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      {...textProps}
      style={[variantStyles[variant], { color }, style]}
    />
  );
}
