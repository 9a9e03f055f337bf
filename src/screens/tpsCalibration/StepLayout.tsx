import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { SplitLayout } from '../../components/layout/SplitLayout';

interface StepLayoutProps {
  title: string;
  instruction?: string;
  notice?: ReactNode;
  children: ReactNode;
}

export function StepLayout({ title, instruction, notice, children }: StepLayoutProps) {
  const text = (
    <>
      <View aria-live="polite" style={styles.heading}>
        <AppText role="heading" variant="display" maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        {instruction !== undefined && <AppText tone="secondary">{instruction}</AppText>}
      </View>
      {notice}
    </>
  );
  return <SplitLayout leading={text}>{children}</SplitLayout>;
}

const styles = StyleSheet.create({
  heading: { gap: 4 },
});
