import { useAction } from '../../hooks/useAction';
import { useEndSession, useRecording } from '../../hooks/useRecording';
import { useServices } from '../../hooks/useServices';
import { Button } from '../controls/Button';

export function RecordButton() {
  const { recorder } = useServices();
  const isRecording = useRecording(({ status }) => status === 'recording');
  const endSession = useEndSession();
  const toggleRecording = useAction(isRecording ? endSession : recorder.start);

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
