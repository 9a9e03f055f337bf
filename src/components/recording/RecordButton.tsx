import { DOUBLE_TAP_INTERVAL_MS } from '../../constants/gestures';
import { useAction } from '../../hooks/useAction';
import { useEndSession, useRecording } from '../../hooks/useRecording';
import { useServices } from '../../hooks/useServices';
import { sleep } from '../../platform/clock';
import { Button } from '../controls/Button';

export function RecordButton() {
  const { clock, recorder } = useServices();
  const isRecording = useRecording(({ status }) => status === 'recording');
  const endSession = useEndSession();
  // The button is a toggle, so the second tap of a double tap would undo the first.
  const toggleRecording = useAction(() =>
    Promise.all([
      isRecording ? endSession() : recorder.start(),
      sleep(clock, DOUBLE_TAP_INTERVAL_MS),
    ]),
  );

  return (
    <Button
      variant="danger"
      icon={isRecording ? 'stop' : 'circle'}
      label={isRecording ? 'Stop' : 'Record'}
      isDisabled={toggleRecording.isPending}
      onPress={toggleRecording.run}
    />
  );
}
