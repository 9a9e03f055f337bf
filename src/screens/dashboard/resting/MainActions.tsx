import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { CARD_GAP } from '../../../theme/metrics';
import { useNeedsCalibration } from '../useDeviceSummary';

export function MainActions() {
  const navigation = useNavigation();
  const startRecording = useAction(useServices().recorder.start);
  return (
    <View style={styles.row}>
      {useNeedsCalibration() && (
        <Button
          label="Calibrate"
          style={styles.button}
          onPress={() => navigation.navigate('TpsCalibration')}
        />
      )}
      <Button
        variant="danger"
        icon="circle"
        label="Record"
        style={styles.button}
        isDisabled={startRecording.isPending}
        onPress={startRecording.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: CARD_GAP },
  button: { flexGrow: 1, minWidth: 124 },
});
