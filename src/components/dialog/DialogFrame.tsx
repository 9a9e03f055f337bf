import { useEffect, type ReactNode } from 'react';
import { BackHandler, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SCREEN_PADDING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/paletteContext';
import { AppText } from '../text/AppText';
import { Card } from '../layout/Card';

interface DialogFrameProps {
  title: string;
  detail?: string;
  /** Called by Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

/** An overlay, not a `Modal`: on iOS a closing `Modal` blocks the next one and the share sheet. */
export function DialogFrame({ title, detail, onDismiss, children }: DialogFrameProps) {
  const styles = useStyles();

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.scrim]}>
      <SafeAreaView style={styles.safeArea}>
        <Card role="dialog" aria-modal aria-label={title} style={styles.card}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <View style={styles.text}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {detail !== undefined && <AppText tone="secondary">{detail}</AppText>}
            </View>
            {children}
          </ScrollView>
        </Card>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  safeArea: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SCREEN_PADDING },
  card: { width: '100%', maxWidth: 420, flexShrink: 1, padding: 0 },
  content: { padding: 18, gap: 16 },
  text: { gap: 6 },
}));
