import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTintStyle } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';
import { AppText } from '../text/AppText';
import { Card } from '../layout/Card';
import { Icon } from '../text/Icon';

export const TONE_ICONS = {
  secondary: 'info-circle',
  success: 'check-circle',
  warning: 'exclamation-triangle',
  danger: 'exclamation-circle',
};

export interface NoticeProps {
  tone: keyof typeof TONE_ICONS;
  title: string;
  detail?: string;
  /** The action buttons. */
  children?: ReactNode;
}

/** An inline message. Spread a `UserMessage` into it. */
export function Notice({ tone, title, detail, children }: NoticeProps) {
  return (
    <Card style={[styles.card, getTintStyle(usePalette(), tone)]}>
      <View accessible role="alert" aria-live="polite" style={styles.message}>
        <Icon name={TONE_ICONS[tone]} tone={tone} size={18} />
        <View style={styles.text}>
          <AppText variant="strong" tone={tone === 'secondary' ? 'text' : tone}>
            {title}
          </AppText>
          {detail !== undefined && <AppText variant="caption">{detail}</AppText>}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10 },
  message: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 1 },
});
