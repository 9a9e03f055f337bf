import { Fragment, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../src/components/text/AppText';
import { SegmentedControl } from '../../src/components/controls/SegmentedControl';
import { SwitchRow } from '../../src/components/controls/SwitchRow';
import type { Simulator } from '../simulator/createSimulator';
import { THROTTLE_SENSOR_RANGE, type SimulatorOptions } from '../simulator/options';
import { SensorControls } from './SensorControls';
import { SkipAheadButton } from './SkipAheadButton';

type Choice = {
  [Name in keyof SimulatorOptions]: [
    name: Name,
    label: string,
    values: Extract<SimulatorOptions[Name], string | number>[],
  ];
}[keyof SimulatorOptions];

const ENGINE_CHOICE: Choice = ['engineMode', 'Engine', ['off', 'idle', 'ride']];

const BEHAVIOR_SWITCHES = [
  ['hasClosedLoop', 'Closed loop'],
  ['hasRevLimiter', 'Rev limiter'],
  ['hasFuelStarvation', 'Fuel starvation'],
  ['hasExhaustLeak', 'Exhaust leak'],
] as const;

const BEHAVIOR_CHOICES: Choice[] = [
  ['restingThrottlePct', 'Closed throttle reads, %', [0, 1, 2, 4]],
  ['sensorDelayMs', 'Extra wideband delay, ms', [0, 300, 600, 900]],
  ['afrStep', 'Wideband step, AFR', [0, 0.1, 0.2]],
  ['riderStyle', 'Rider', ['rollOn', 'steady']],
];

const CHOICES: Choice[] = [
  ['firmwareVersion', 'Firmware, from the next connection', ['0.4.0', '0.41.0', '0.42.0']],
  ['updateEffect', 'Effect of a firmware update', ['none', 'reset', 'newGrid']],
  ['bootDurationMs', 'Reboot time, ms', [1500, 30_000, 75_000]],
  ['telemetryRateHz', 'Telemetry rate, Hz', [2, 5, 10, 20, 50, 200]],
  ['mtu', 'MTU', [23, 185, 247]],
  ['connectionIntervalMs', 'Connection interval, ms', [7.5, 15, 30, 50]],
  ['permissionState', 'Permission', ['granted', 'denied', 'undetermined']],
  ['bluetoothState', 'Bluetooth', ['on', 'off', 'unsupported']],
  ['phoneBatteryFraction', 'Phone battery', [0.1, 0.3, 0.8]],
];

const SWITCHES = [
  ['isReachable', 'In range'],
  ['isStreaming', 'Sends telemetry'],
  ['isResponding', 'Replies to commands'],
  ['shouldCorruptWrites', 'Corrupts writes'],
  ['shouldKeepReplyCache', 'Keeps old replies'],
  ['hasOptionalFields', 'Sends optional fields'],
  ['isWidebandPolling', 'Wideband on'],
  ['isPhoneCharging', 'Phone charging'],
] as const;

interface OptionControlsProps {
  simulator: Simulator;
  /** Shown after the engine controls. */
  children: ReactNode;
}

export function OptionControls({ simulator, children }: OptionControlsProps) {
  const options = useStore(simulator.optionsStore);
  const { setOptions } = simulator;

  const renderChoice = ([name, label, values]: Choice) => (
    <Fragment key={name}>
      <AppText variant="label" tone="secondary">
        {label}
      </AppText>
      <SegmentedControl<unknown>
        label={label}
        options={values.map((value) => ({ value, label: String(value) }))}
        value={options[name]}
        onChange={(value) => setOptions({ [name]: value })}
      />
    </Fragment>
  );

  const renderSwitch = ([name, label]: (typeof SWITCHES | typeof BEHAVIOR_SWITCHES)[number]) => (
    <SwitchRow
      key={name}
      label={label}
      isOn={options[name]}
      onChange={(isOn) => setOptions({ [name]: isOn })}
    />
  );

  return (
    <>
      {renderChoice(ENGINE_CHOICE)}
      <SkipAheadButton simulator={simulator} />
      <SensorControls
        overrides={options.sensorOverrides}
        onChange={(sensorOverrides) => setOptions({ sensorOverrides })}
      />
      {children}
      {BEHAVIOR_SWITCHES.map(renderSwitch)}
      {BEHAVIOR_CHOICES.map(renderChoice)}
      <SwitchRow
        label="Throttle calibrated"
        isOn={options.tpsCalibration !== null}
        onChange={(isOn) => {
          setOptions({ tpsCalibration: isOn ? THROTTLE_SENSOR_RANGE : null });
          // The app reads the calibration on each connection.
          simulator.dropLink();
        }}
      />
      {SWITCHES.map(renderSwitch)}
      {CHOICES.map(renderChoice)}
    </>
  );
}
