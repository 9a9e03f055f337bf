import { StyleSheet } from 'react-native';
import { AppText, type AppTextProps } from '../../../components/text/AppText';

/** The charts share one screen without scrolling, so their text can grow only a little. */
export const MAX_FONT_SCALE = 1.15;

/** The small text of axes, legends and statistics. */
export function ChartText({ style, ...textProps }: AppTextProps) {
  return (
    <AppText
      variant="caption"
      tone="secondary"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[styles.text, style]}
    />
  );
}

const styles = StyleSheet.create({ text: { fontSize: 10, lineHeight: 12 } });
