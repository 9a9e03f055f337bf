import type { StackScreenProps } from '@react-navigation/stack';
import type { MapWriteSource, TableReference } from '../domain/fuelMap/fuelMap';
import type { OperatingPoint } from '../domain/fuelMap/trimTable';
import type { ImportSource } from '../services/fuelMap/mapImporter';

export type RouteParams = {
  Connect: undefined;
  Dashboard: undefined;
  /**
   * The cells that set the trim at `operatingPoint` open selected and in view. With `sessionId`,
   * the map on the bike opens with that ride's suggestion.
   */
  MapEditor: ({ mapId: string } | { sessionId: string }) & { operatingPoint?: OperatingPoint };
  /** The map `newMapId` is scrolled into view. */
  MapLibrary: { newMapId: string } | undefined;
  /** Without `tableIndex`, the rider first chooses among several tables. */
  MapImport: { source: ImportSource; tableIndex?: number };
  MapWrite: MapWriteSource;
  MapHistory: { mapId: string };
  WriteLog: { serial: string };
  StoredTable: TableReference;
  /** Without `from`, the rider chooses it first. */
  MapCompare: { from?: TableReference; to: TableReference };
  SessionPicker: undefined;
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
