import {
  type ApiProcess,
  type ApiProcessOptions,
  startApiProcess,
} from './startApiProcess';
import {TemporaryDatabase} from './TemporaryDatabase';

export interface RealServer {
  url: string;
  logFile: string;
  database: TemporaryDatabase;
  /** Starts one more API process on the same database and returns its URL. */
  addProcess(): Promise<string>;
  /** Ends the first API process with SIGKILL and starts another on its port. */
  killAndRestart(): Promise<void>;
  /** Stops every API process and drops the database. */
  stop(): Promise<void>;
}

/** Starts the Python API on a new, empty database. */
export async function startRealServer(
  options: ApiProcessOptions = {},
): Promise<RealServer> {
  const database = new TemporaryDatabase();
  const addedProcesses: ApiProcess[] = [];
  let firstProcess = await startApiProcess(database.url, options).catch(
    async (error: unknown) => {
      // The start error names the cause, also when PostgreSQL is unreachable.
      await database.drop().catch(() => undefined);
      throw error;
    },
  );
  const {url, port, logFile} = firstProcess;

  return {
    url,
    logFile,
    database,
    async addProcess() {
      const {environment} = options;
      const added = await startApiProcess(database.url, {environment, logFile});
      addedProcesses.push(added);
      return added.url;
    },
    async killAndRestart() {
      await firstProcess.stop('SIGKILL');
      firstProcess = await startApiProcess(database.url, {...options, port});
    },
    async stop() {
      await Promise.all(
        [firstProcess, ...addedProcesses].map(api => api.stop()),
      );
      await database.drop();
    },
  };
}
