import { useState } from 'react';
import { DEFAULT_TOP_RPM, getRpmScale, type RpmScale } from '../../../domain/display/gaugeScales';
import { useFocusedStore } from '../../../hooks/useFocusedStore';
import { useServices } from '../../../hooks/useServices';

/** The scale for the controller's map. It holds while that map is read again after a drop. */
export function useRpmScale(): RpmScale {
  const mapTopRpm = useFocusedStore(useServices().controllerMap.store, ({ lastRead }) =>
    lastRead?.table.rpmBreakpoints.at(-1),
  );
  const [topRpm, setTopRpm] = useState(mapTopRpm ?? DEFAULT_TOP_RPM);
  if (mapTopRpm !== undefined && mapTopRpm !== topRpm) setTopRpm(mapTopRpm);
  return getRpmScale(topRpm);
}
