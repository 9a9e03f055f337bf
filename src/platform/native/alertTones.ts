import coolantHot from '../../../assets/tones/coolantHot.wav';
import dataLost from '../../../assets/tones/dataLost.wav';
import leanUnderLoad from '../../../assets/tones/leanUnderLoad.wav';
import mark from '../../../assets/tones/mark.wav';
import recordingStopped from '../../../assets/tones/recordingStopped.wav';
import type { AlertName } from '../alertPlayer';

/** Asset ids. `npm run tones` generates the files. */
export const ALERT_TONES: Record<AlertName, number> = {
  leanUnderLoad,
  coolantHot,
  dataLost,
  recordingStopped,
  mark,
};
