import { z } from 'zod';
import type { ControllerInfo } from '../ecu/device';
import { discardImpossibleDiagnostic } from '../ecu/diagnosticRanges';
import { isFirmwareSupported } from '../firmware/firmwareVersion';
import { spoofSettingsSchema, tpsRangeSchema } from '../tps/settingSchemas';
import type { SpoofSettings } from '../tps/spoofSettings';
import type { TpsRange } from '../tps/tpsCalibration';
import { hashTrimTable, pickTrimTable, type TrimTable } from '../fuelMap/trimTable';
import { versionSchema, widebandFlagSchema } from './frames';

/** Counted from the acknowledgement of a command's last fragment. */
export const COMMAND_TIMEOUT_MS = 2000;
export const COMMAND_RETRY_COUNT = 2;
/** Each launch starts at a random `id` from here on, so that every `id` has nine digits. */
export const MIN_COMMAND_ID = 100_000_000;
/** The limit for the payload of one `fwChunk`, before base64 encoding. */
export const MAX_CHUNK_BYTE_COUNT = 2880;

type NoFields = Record<string, never>;

/** `unit` is `count`, `mV`, `C`, `rpm` or `pct`; later firmware may add others. */
export interface DiagnosticReading {
  key: string;
  label: string;
  /** Null if the reading is missing or impossible. */
  value: number | null;
  unit: string;
}

interface CommandSignatures {
  getInfo: { parameters: NoFields; result: ControllerInfo };
  /** The result arrived intact, but can violate the map rules. */
  readMap: { parameters: NoFields; result: TrimTable };
  writeMap: { parameters: TrimTable & { sha256: string }; result: NoFields };
  getDiag: { parameters: NoFields; result: { rows: DiagnosticReading[] } };
  calTps: { parameters: TpsRange; result: NoFields };
  setSpoof: { parameters: SpoofSettings; result: NoFields };
  wbStatus: { parameters: NoFields; result: { wb: 0 | 1 } };
  fwBegin: { parameters: { byteCount: number; version: string; sha256: string }; result: NoFields };
  fwChunk: {
    parameters: { byteOffset: number; payloadBase64: string };
    result: { nextByteOffset: number };
  };
  fwEnd: { parameters: NoFields; result: NoFields };
}

export type CommandName = keyof CommandSignatures;
export type CommandParameters<Name extends CommandName> = CommandSignatures[Name]['parameters'];
export type CommandResult<Name extends CommandName> = CommandSignatures[Name]['result'];

const identitySchema = z.object({
  name: z.string(),
  model: z.string(),
  serial: z.string(),
  fw: versionSchema,
});

const supportedInfoSchema = identitySchema.extend({
  fw: versionSchema.pipe(z.string().refine(isFirmwareSupported)),
  tpsCalibration: tpsRangeSchema.nullable(),
  spoofSettings: spoofSettingsSchema,
});

/** On unsupported firmware only the identity fields have a defined meaning. */
const unsupportedInfoSchema = identitySchema
  .extend({ fw: versionSchema.pipe(z.string().refine((fw) => !isFirmwareSupported(fw))) })
  .transform((identity) => ({ ...identity, tpsCalibration: null, spoofSettings: null }));

/** The fields of `readMap` and `writeMap`. */
export const transmittedMapSchema = z.object({
  rpmBreakpoints: z.array(z.number()),
  tpsBreakpoints: z.array(z.number()),
  cells: z.array(z.array(z.number())),
  sha256: z.string(),
});

const diagnosticReadingSchema = z
  .object({
    key: z.string(),
    label: z.string(),
    value: z.number().nullable(),
    unit: z.string(),
  })
  .transform(discardImpossibleDiagnostic);

const emptyResultSchema = z.object({});

export const RESULT_SCHEMAS: { [Name in CommandName]: z.ZodType<CommandResult<Name>> } = {
  getInfo: z
    .union([supportedInfoSchema, unsupportedInfoSchema])
    .transform(({ fw, ...fields }) => ({ ...fields, firmwareVersion: fw })),
  // A lost fragment can leave valid JSON; the transmitted hash reveals it.
  readMap: transmittedMapSchema
    .refine((map) => hashTrimTable(map) === map.sha256)
    .transform(pickTrimTable),
  writeMap: emptyResultSchema,
  getDiag: z.object({ rows: z.array(diagnosticReadingSchema) }),
  calTps: emptyResultSchema,
  setSpoof: emptyResultSchema,
  wbStatus: z.object({ wb: widebandFlagSchema }),
  fwBegin: emptyResultSchema,
  fwChunk: z.object({ nextByteOffset: z.int() }),
  fwEnd: emptyResultSchema,
};

/** The defined values of a reply's `err`. */
export type ControllerErrorCode =
  | 'badRequest'
  | 'unknownCommand'
  | 'engineRunning'
  | 'outOfRange'
  | 'gridSizeMismatch'
  | 'hashMismatch'
  | 'badOffset'
  | 'storageFailure';

/**
 * True if `errorCode` means that the command arrived damaged and changed nothing, so that it can be
 * sent again. For `fwEnd`, these codes refer to the transfer, which the controller has discarded.
 */
export function isDamagedInTransit(commandName: CommandName, errorCode: string): boolean {
  return commandName !== 'fwEnd' && (errorCode === 'badRequest' || errorCode === 'hashMismatch');
}
