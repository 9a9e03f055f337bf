import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/palette';
import { AppText } from '../text/AppText';

export interface InfoRowProps {
  title: string;
  titleTone?: Tone;
  subtitle?: string;
  leading: ReactNode;
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

/** A title and its subtitle beside an icon. */
export function InfoRow({ title, titleTone, subtitle, leading, trailing, children }: InfoRowProps) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText variant="strong" tone={titleTone} numberOfLines={3}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" tone="secondary">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 1 },
});
