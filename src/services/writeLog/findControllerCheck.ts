import upperFirst from 'lodash/upperFirst';
import {
  describeSetting,
  describeSettingChange,
  parseSetting,
} from '../../domain/tps/settingValues';
import { isCalibrated } from '../../domain/tps/tpsCalibration';
import {
  describeMapChange,
  describeUnverifiedWrite,
  type ControllerCheck,
} from '../../domain/writeLog/controllerCheck';
import type { WriteTarget } from '../../domain/writeLog/writeLogEntry';
import type { EcuServices } from '../ecu/createEcuServices';

/** Derives the check of `target` from the write log alone. Null if there is nothing to check. */
export async function findControllerCheck(
  { writeLog, repositories }: EcuServices,
  target: WriteTarget,
): Promise<ControllerCheck | null> {
  const { serial, subject } = target;
  const findTable = async (hash: string | null) =>
    hash === null ? null : repositories.trimTables.find(hash);

  async function isWritable(value: string | null) {
    if (subject === 'map') return (await findTable(value)) !== null;
    if (subject === 'calibration') return isCalibrated(parseSetting(subject, value));
    return parseSetting(subject, value) !== null;
  }

  const keepIfWritable = async (value: string | null) => ((await isWritable(value)) ? value : null);

  async function describeChange(oldValue: string, newValue: string | null) {
    if (subject !== 'map') {
      return newValue === null
        ? `It was erased. Before: ${describeSetting(subject, oldValue)}.`
        : `${upperFirst(describeSettingChange(subject, oldValue, newValue))}.`;
    }
    const label = await repositories.mapVersions.findLabel(serial, oldValue);
    const oldName = label ? `“${label.mapName}”` : 'the earlier map';
    return describeMapChange(await findTable(oldValue), await findTable(newValue), oldName);
  }

  const { latestChange, isUnverified, previousValue } = await writeLog.getStatus(target);
  if (!latestChange) return null;
  const { origin, valueAfter } = latestChange;
  if (isUnverified) {
    const canRetry = origin === 'write' && valueAfter !== previousValue;
    return {
      ...target,
      kind: 'unverified',
      detail: describeUnverifiedWrite(latestChange),
      restoreValue: await keepIfWritable(previousValue),
      retryValue: canRetry ? await keepIfWritable(valueAfter) : null,
    };
  }

  const acceptedValue = await repositories.writeLog.findValueBeforeUnseen(target);
  if (acceptedValue === null || acceptedValue === valueAfter) return null;
  return {
    ...target,
    kind: 'changed',
    detail: await describeChange(acceptedValue, valueAfter),
    restoreValue: await keepIfWritable(acceptedValue),
    retryValue: null,
  };
}
