import { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';
import { TEXT_VARIANTS, type TextVariant } from '../../theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: ColorName;
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);

export const AppText = memo(function AppText(props: AppTextProps) {
  const { variant = 'body', tone = 'text', style, ...textProps } = props;
  const color = usePalette()[tone];
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      {...textProps}
      style={[variantStyles[variant], { color }, style]}
    />
  );
});
