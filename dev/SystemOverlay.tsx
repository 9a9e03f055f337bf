import { StyleSheet } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from '../src/components/controls/Button';
import { DialogFrame } from '../src/components/dialog/DialogFrame';
import { EqualColumns } from '../src/components/layout/EqualColumns';
import { SwitchRow } from '../src/components/controls/SwitchRow';
import type { Simulator } from './simulator/createSimulator';

interface SimulatorProps {
  simulator: Simulator;
}

function PermissionPrompt({ simulator: { setOptions } }: SimulatorProps) {
  const denyPermission = () => setOptions({ permissionState: 'denied' });
  return (
    <DialogFrame
      title="Let Mainjet use Bluetooth?"
      detail="This stands in for the phone’s own prompt."
      onDismiss={denyPermission}
    >
      <EqualColumns>
        <Button label="Deny" onPress={denyPermission} />
        <Button
          label="Allow"
          variant="primary"
          onPress={() => setOptions({ permissionState: 'granted' })}
        />
      </EqualColumns>
    </DialogFrame>
  );
}

function SystemSettings({ simulator: { optionsStore, setOptions, bluetooth } }: SimulatorProps) {
  const { bluetoothState, permissionState, isLocationOn } = useStore(optionsStore);
  const closeSettings = () => bluetooth.overlayStore.setState(null);
  return (
    <DialogFrame title="Simulated phone settings" onDismiss={closeSettings}>
      <SwitchRow
        label="Bluetooth"
        isOn={bluetoothState === 'on'}
        onChange={(isOn) => setOptions({ bluetoothState: isOn ? 'on' : 'off' })}
      />
      <SwitchRow
        label="Mainjet may use Bluetooth"
        isOn={permissionState === 'granted'}
        onChange={(isOn) => setOptions({ permissionState: isOn ? 'granted' : 'denied' })}
      />
      <SwitchRow
        label="Location"
        isOn={isLocationOn}
        onChange={(isOn) => setOptions({ isLocationOn: isOn })}
      />
      <Button label="Return to Mainjet" variant="primary" onPress={closeSettings} />
    </DialogFrame>
  );
}

/** Stands in for the phone's permission prompt and settings pages. */
export function SystemOverlay({ simulator }: SimulatorProps) {
  const overlay = useStore(simulator.bluetooth.overlayStore);
  if (overlay === null) return null;
  const Content = overlay === 'permissionPrompt' ? PermissionPrompt : SystemSettings;
  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <KeyboardProvider>
        <Content simulator={simulator} />
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
