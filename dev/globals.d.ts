import type { AppDependencies } from '../src/platform/appDependencies';
import type { Simulator } from './simulator/createSimulator';

// Set by the dev entry, for browser tests, benchmarks and the console.
declare global {
  var simulator: Simulator;
  var appDependencies: AppDependencies;
}
