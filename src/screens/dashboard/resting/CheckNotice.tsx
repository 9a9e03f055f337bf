import { useIsFocused } from '@react-navigation/native';
import { ControllerCheckNotice } from '../../../components/writeLog/ControllerCheckNotice';
import { useControllerChecks } from '../../../hooks/useControllerChecks';

/** One notice for all checks, so that the instruments stay in view. */
export function CheckNotice() {
  const [check, ...laterChecks] = useControllerChecks(useIsFocused()) ?? [];
  return check && <ControllerCheckNotice check={check} laterChecks={laterChecks} />;
}
