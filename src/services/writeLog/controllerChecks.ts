import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import { haveSameGridSize } from '../../domain/fuelMap/trimTable';
import { parseSetting, type SettingSubject } from '../../domain/tps/settingValues';
import type { ControllerCheck } from '../../domain/writeLog/controllerCheck';
import type { WriteTarget } from '../../domain/writeLog/writeLogEntry';
import { TransportError } from '../../platform/transportError';
import type { UserMessage } from '../../utils/appError';
import type { CoreServices } from '../createCoreServices';
import { createMapConverter } from '../fuelMap/mapConverter';
import { createSettingWriter } from '../tps/settingWriter';
import { findControllerCheck } from './findControllerCheck';

const SUBJECTS = ['map', 'calibration', 'spoof'] as const;

interface SettingRewrite {
  serial: string;
  subject: SettingSubject;
  origin: 'write' | 'restore';
  /** A check's `restoreValue` or `retryValue`. */
  value: string;
}

/** What a rider has to check before riding, and the ways to resolve it. */
export interface ControllerChecks {
  /** Unverified writes first. */
  list: (serial: string | null) => Promise<ControllerCheck[]>;
  /** Accepts the value that the controller came back with. An unverified write stays listed. */
  acceptChange: (target: WriteTarget) => Promise<unknown>;
  /** Needs a stopped engine. Resolves to the failure, if any. Rejects only if nothing was sent. */
  rewriteSetting: (rewrite: SettingRewrite) => Promise<UserMessage | undefined>;
  /** Resolves to `tableHash` or, if the controller's grid size differs, to that of a converted copy. */
  prepareMapRestore: (tableHash: string) => Promise<string>;
}

export function createControllerChecks(services: CoreServices): ControllerChecks {
  const { guards, controllerMap, repositories } = services;
  const { convertCopy } = createMapConverter(services);
  const writers = {
    calibration: createSettingWriter<SettingSubject>(services, 'calibration'),
    spoof: createSettingWriter<SettingSubject>(services, 'spoof'),
  };

  return {
    acceptChange: repositories.writeLog.markSeen,

    async list(serial) {
      if (serial === null) return [];
      const checks = await Promise.all(
        SUBJECTS.map((subject) => findControllerCheck(services, { serial, subject })),
      );
      return sortBy(compact(checks), ({ kind }) => kind !== 'unverified');
    },

    async rewriteSetting({ serial, subject, origin, value }) {
      const setting = parseSetting(subject, value);
      if (!setting) throw new Error(`value ${value} is invalid for subject ${subject}`);
      if (guards.assertAllowed('read').serial !== serial) throw new TransportError('disconnected');
      await writers[subject].write(setting, { origin });
      return writers[subject].store.getState().failure;
    },

    async prepareMapRestore(tableHash) {
      const { serial } = guards.assertAllowed('read');
      const table = await repositories.trimTables.find(tableHash);
      const reading = await controllerMap.read();
      if (!table || reading.violation || haveSameGridSize(table, reading.table)) return tableHash;
      const label = await repositories.mapVersions.findLabel(serial, tableHash);
      return convertCopy(table, label?.mapName ?? 'Earlier map');
    },
  };
}
