import { App } from '../src/App';
import type { AppDependencies } from '../src/platform/appDependencies';
import type { DevHost } from './devHost';
import type { Simulator } from './simulator/createSimulator';
import { SystemOverlay } from './SystemOverlay';

interface DevAppProps {
  dependencies: AppDependencies;
  simulator: Simulator;
  host: DevHost;
}

export function DevApp({ dependencies, simulator }: DevAppProps) {
  return (
    <>
      <App dependencies={dependencies} />
      <SystemOverlay simulator={simulator} />
    </>
  );
}
