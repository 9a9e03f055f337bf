import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { usePreferences } from '../../../hooks/usePreferences';
import type { LayerName } from '../layers';

interface LayerSwitchProps {
  value: LayerName;
  onChange: (layerName: LayerName) => void;
}

export function LayerSwitch(props: LayerSwitchProps) {
  const isLambda = usePreferences(({ afrMode }) => afrMode === 'lambda');
  // The line breaks fit all four segments in one row on a narrow phone.
  const options = [
    { value: 'trim', label: 'Trim' },
    { value: 'measured', label: `Measured\n${isLambda ? 'lambda' : 'AFR'}` },
    { value: 'coverage', label: 'Coverage' },
    { value: 'change', label: 'Suggested\nchange' },
  ] as const;
  return <SegmentedControl label="Show in the cells" options={options} {...props} />;
}
