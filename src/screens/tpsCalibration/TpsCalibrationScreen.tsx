import { Screen } from '../../components/Screen';

export function TpsCalibrationScreen() {
  return <Screen title="TpsCalibration">{null}</Screen>;
}
