import { App } from '../src/App';
import type { AppDependencies } from '../src/platform/appDependencies';
import type { DevHost } from './hosts/devHost';
import { ControlPanel } from './panel/ControlPanel';
import type { Simulator } from './simulator/createSimulator';
import { SystemOverlay } from './SystemOverlay';

interface DevAppProps {
  dependencies: AppDependencies;
  simulator: Simulator;
  host: DevHost;
}

export function DevApp({ dependencies, simulator, host }: DevAppProps) {
  return (
    <>
      <App dependencies={dependencies} />
      {host.hasPanel && <ControlPanel simulator={simulator} host={host} />}
      <SystemOverlay simulator={simulator} />
    </>
  );
}
