import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { SafeBackground } from '../../components/layout/SafeBackground';
import { AppText } from '../../components/text/AppText';
import { CARD_GAP, SCREEN_PADDING } from '../../theme/metrics';
import { getUserMessage, listCauseChain, type UserMessage } from '../../utils/appError';

interface FailureLayoutProps {
  error: unknown;
  /** Why the rider's last action on this screen failed. */
  actionFailure: UserMessage | null;
  onRetry: () => void;
  /** The buttons under Retry. */
  children: ReactNode;
}

export function FailureLayout({ error, actionFailure, onRetry, children }: FailureLayoutProps) {
  return (
    <SafeBackground>
      <StatusBar style="light" />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="exclamation-circle" tone="danger" {...getUserMessage(error)}>
          <AppText
            selectable
            variant="caption"
            tone="secondary"
            numberOfLines={3}
            style={styles.cause}
          >
            {String(listCauseChain(error).at(-1)).replace(/^(Error: )+/, '')}
          </AppText>
        </EmptyState>
        <View style={styles.actions}>
          {actionFailure && <Notice tone="danger" {...actionFailure} />}
          <Button label="Retry" variant="primary" onPress={() => onRetry()} />
          {children}
        </View>
      </ScrollView>
    </SafeBackground>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingBottom: CARD_GAP },
  cause: { textAlign: 'center', maxWidth: 360 },
  actions: { width: '100%', maxWidth: 480, alignSelf: 'center', gap: CARD_GAP },
});
