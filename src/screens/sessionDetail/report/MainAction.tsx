import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import type { Session } from '../../../domain/recording/session';
import type { SessionReport } from '../../../domain/report/sessionReport';
import { useAction } from '../../../hooks/useAction';
import { useConnection } from '../../../hooks/useConnection';
import { useGoBack } from '../../../hooks/useGoBack';
import { useOpenSuggestion } from './useOpenSuggestion';
import { useServices } from '../../../hooks/useServices';
import type { RouteProps } from '../../../navigation/routes';
import { formatCount } from '../../../utils/format';

/** Reviews the suggested changes or, without any, leads to what follows instead. */
export function MainAction({ session, report }: { session: Session; report: SessionReport }) {
  const { tune, verdict } = report;
  const navigation = useNavigation<RouteProps<'SessionDetail'>['navigation']>();
  const { recorder } = useServices();
  const goBack = useGoBack();
  const isConnected = useConnection(({ controller }) => controller?.serial === session.serial);
  const openReview = useOpenSuggestion();
  const startRecording = useAction(async () => {
    await recorder.start();
    navigation.popToTop();
  });

  if (tune && tune.changeCount > 0 && !tune.conflict) {
    return (
      <Button
        testID="review-changes"
        label={`Review ${formatCount(tune.changeCount, 'change')}`}
        variant={tune.isMapInstalled ? 'primary' : 'secondary'}
        isBusy={openReview.isPending}
        style={styles.button}
        onPress={() => openReview.run(session.id)}
      />
    );
  }
  return verdict === 'notEnoughData' && isConnected ? (
    <Button
      label="Record a new ride"
      variant="primary"
      style={styles.button}
      onPress={startRecording.run}
    />
  ) : (
    <Button label="Done" style={styles.button} onPress={goBack} />
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
