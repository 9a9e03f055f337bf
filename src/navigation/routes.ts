import type { StackScreenProps } from '@react-navigation/stack';

/** The map to write: the editor's draft, a saved map, or the controller's map before the last write. */
type MapWriteParams =
  { source: 'editor' } | { source: 'library'; mapId: string } | { source: 'previous' };

export type RouteParams = {
  Connect: undefined;
  Dashboard: undefined;
  MapLibrary: undefined;
  MapEditor: { mapId: string };
  MapWrite: MapWriteParams;
  RidePicker: undefined;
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
