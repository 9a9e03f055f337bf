import { useAction } from '../../hooks/useAction';
import { useEndRide, useRecording } from '../../hooks/useRecording';
import { useServices } from '../../hooks/useServices';
import { sleep } from '../../platform/clock';
import { Button } from '../Button';

/** The button is a toggle, so the second tap of a double tap would undo the first. */
const DOUBLE_TAP_INTERVAL_MS = 400;

export function RecordButton() {
  const { clock, recorder } = useServices();
  const isRecording = useRecording(({ status }) => status === 'recording');
  const endRide = useEndRide();
  const toggleRecording = useAction(() =>
    Promise.all([isRecording ? endRide() : recorder.start(), sleep(clock, DOUBLE_TAP_INTERVAL_MS)]),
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
