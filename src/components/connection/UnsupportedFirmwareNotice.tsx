import { useNavigation } from '@react-navigation/native';
import { BLOCK_MESSAGES } from '../../constants/blockMessages';
import { useIsFirmwareUnsupported } from '../../hooks/useBlockReason';
import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';

/** Leads to the Firmware screen. Empty unless the connected controller's firmware is unsupported. */
export function UnsupportedFirmwareNotice() {
  const navigation = useNavigation();
  if (!useIsFirmwareUnsupported()) return null;
  return (
    <Notice tone="warning" {...BLOCK_MESSAGES.firmwareUnsupported}>
      <Button
        isCompact
        variant="primary"
        label="Go to Firmware"
        onPress={() => navigation.navigate('Firmware')}
      />
    </Notice>
  );
}
