import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { toByteArray } from 'base64-js';
import times from 'lodash/times';
import { z } from 'zod';
import type { TableAxes } from '../../../src/domain/fuelMap/trimTable';
import { MAX_CHUNK_BYTE_COUNT } from '../../../src/domain/protocol/commands';
import { versionSchema } from '../../../src/domain/protocol/frames';
import { DEFAULT_OPTIONS, type OptionsStore } from '../options';
import { parseParameters, refuseUnless, type CommandHandler } from './commandRefusal';
import type { Sensors } from './sensors';

const beginSchema = z.object({
  byteCount: z.int().positive(),
  version: versionSchema,
  sha256: z.hash('sha256'),
});
const chunkSchema = z.object({ byteOffset: z.int(), payloadBase64: z.base64() });

interface Transfer extends z.infer<typeof beginSchema> {
  receivedByteCount: number;
  hasher: ReturnType<typeof sha256.create>;
}

const NEW_GRID: TableAxes = {
  rpmBreakpoints: times(12, (index) => 1000 * (index + 1)),
  tpsBreakpoints: [0, 4, 10, 20, 35, 50, 75, 100],
};

function createEmptyTable({ rpmBreakpoints, tpsBreakpoints }: TableAxes) {
  const cells = tpsBreakpoints.map(() => rpmBreakpoints.map(() => 0));
  return { rpmBreakpoints, tpsBreakpoints, cells };
}

/** Changes what the controller holds, as the first boot of `firmwareVersion` does. */
export function applyUpdate(options: OptionsStore, firmwareVersion: string): void {
  const { updateEffect, trimTable } = options.getState();
  const effects = {
    none: {},
    reset: {
      trimTable: createEmptyTable(trimTable),
      tpsCalibration: null,
      spoofSettings: DEFAULT_OPTIONS.spoofSettings,
    },
    newGrid: { trimTable: createEmptyTable(NEW_GRID) },
  };
  options.setState({ firmwareVersion, ...effects[updateEffect] });
}

/** `installFirmware` is called with the version of a complete, intact image. */
export function createFirmwareCommands(
  sensors: Sensors,
  installFirmware: (version: string) => void,
): Record<string, CommandHandler> {
  let transfer: Transfer | null = null;

  return {
    fwBegin(frame) {
      const parameters = parseParameters(beginSchema, frame);
      refuseUnless(sensors.read().rpm === 0, 'engineRunning');
      transfer = { ...parameters, receivedByteCount: 0, hasher: sha256.create() };
      return {};
    },
    fwChunk(frame) {
      const { byteOffset, payloadBase64 } = parseParameters(chunkSchema, frame);
      const payload = toByteArray(payloadBase64);
      refuseUnless(byteOffset === transfer?.receivedByteCount, 'badOffset');
      const maxByteCount = Math.min(MAX_CHUNK_BYTE_COUNT, transfer.byteCount - byteOffset);
      refuseUnless(payload.length <= maxByteCount, 'outOfRange');
      transfer.hasher.update(payload);
      transfer.receivedByteCount += payload.length;
      return { nextByteOffset: transfer.receivedByteCount };
    },
    fwEnd() {
      refuseUnless(transfer, 'badRequest');
      refuseUnless(sensors.read().rpm === 0, 'engineRunning');
      const { hasher, sha256: expectedHash, version } = transfer;
      transfer = null;
      refuseUnless(bytesToHex(hasher.digest()) === expectedHash, 'hashMismatch');
      installFirmware(version);
      return {};
    },
  };
}
