import type { Repositories, RunTransaction } from '../db/createRepositories';
import type { Database } from '../db/database';
import type { AppDependencies } from '../platform/appDependencies';
import type { Emitter } from '../utils/emitter';
import type { DiagnosticLog } from './log/diagnosticLog';

/** What every service is built on. */
export interface ServiceContext extends AppDependencies {
  database: Database;
  repositories: Repositories;
  runTransaction: RunTransaction;
  logger: DiagnosticLog['logger'];
  /** Failures of work that no screen awaits. The app logs each one and shows it in a dialog. */
  backgroundErrors: Emitter<unknown>;
  /** Registers the cleanup of a timer or subscription, for when the services are disposed. */
  onDispose: (cleanUp: () => void) => void;
}
