import type { StackScreenProps } from '@react-navigation/stack';
import type { MapWriteSource } from '../domain/fuelMap/fuelMap';

export type RouteParams = {
  Connect: undefined;
  Dashboard: undefined;
  MapLibrary: undefined;
  MapEditor: { mapId: string };
  MapWrite: MapWriteSource;
  SessionPicker: undefined;
  SampleUsage: undefined;
  Targets: undefined;
  TpsAndSpoof: undefined;
  TpsCalibration: undefined;
  Sessions: undefined;
  SessionDetail: { sessionId: string };
  Diagnostics: undefined;
  Firmware: undefined;
  Settings: undefined;
};

export type RouteProps<Name extends keyof RouteParams> = StackScreenProps<RouteParams, Name>;
