import { App } from '../src/App';
import type { AppRuntime } from '../src/services/appRuntime';
import type { DevHost } from './hosts/devHost';
import { ControlPanel } from './panel/ControlPanel';
import type { Simulator } from './simulator/createSimulator';
import { SystemOverlay } from './SystemOverlay';

interface DevAppProps {
  runtime: AppRuntime;
  simulator: Simulator;
  host: DevHost;
}

export function DevApp({ runtime, simulator, host }: DevAppProps) {
  return (
    <>
      <App runtime={runtime} />
      {host.hasPanel && <ControlPanel simulator={simulator} host={host} />}
      <SystemOverlay simulator={simulator} />
    </>
  );
}
