import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { useScan } from './useScan';
import type { ScanState } from '../../services/ecu/scanStore';
import type { UserMessage } from '../../utils/appError';
import { ScanLogo } from './ScanLogo';

const PHASE_MESSAGES: Record<ScanState['status'] | 'found' | 'connecting', UserMessage> = {
  idle: { title: 'Connect your bike', detail: 'Find its fuel controller to start tuning.' },
  scanning: { title: 'Searching…', detail: 'This takes a few seconds.' },
  completed: { title: 'No controller found', detail: 'Go through the list, then try again.' },
  found: { title: 'Tap your controller', detail: 'Next time it connects by itself.' },
  connecting: { title: 'One moment', detail: 'If your phone asks to pair, accept.' },
};

/** Each text keeps to one line, so that a new phase does not move the rows below. */
const SINGLE_LINE_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true };

interface ScanSummaryProps {
  logoSize: number;
  isConnecting: boolean;
}

export function ScanSummary({ logoSize, isConnecting }: ScanSummaryProps) {
  const status = useScan((state) => state.status);
  const scanPhase = useScan((state) => (state.advertisements.length > 0 ? 'found' : state.status));
  const { title, detail } = PHASE_MESSAGES[isConnecting ? 'connecting' : scanPhase];
  return (
    <View style={styles.container}>
      <ScanLogo size={logoSize} isPulsing={isConnecting || status === 'scanning'} />

      <View accessible aria-live="polite" style={styles.message}>
        <AppText variant="display" style={styles.title} {...SINGLE_LINE_PROPS}>
          {title}
        </AppText>
        <AppText tone="secondary" {...SINGLE_LINE_PROPS}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 14, paddingVertical: 10 },
  message: { alignSelf: 'stretch', alignItems: 'center', gap: 2 },
  title: { lineHeight: 32 },
});
