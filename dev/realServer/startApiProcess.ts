import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {closeSync, mkdirSync, openSync, readFileSync} from 'node:fs';
import {type AddressInfo, createServer} from 'node:net';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const START_TIMEOUT_MS = 240_000;
const HEALTH_POLL_INTERVAL_MS = 100;
const LOG_TAIL_LENGTH = 2000;

export interface ApiProcessOptions {
  /** Defaults to a free port. */
  port?: number;
  /** Standard output and error are appended to it. Defaults to build/logs/api-<port>.log. */
  logFile?: string;
  /** Server settings that override the defaults. */
  environment?: Record<string, string>;
}

export interface ApiProcess {
  url: string;
  port: number;
  logFile: string;
  /** Sends `signal` and resolves when the process has exited. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Returns `port`, or a free port for 0. Rejects if `port` is in use, so that no other server is mistaken for this one. */
async function findFreePort(port: number): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

async function waitUntilHealthy(
  url: string,
  child: ChildProcess,
): Promise<boolean> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (isRunning(child) && Date.now() < deadline) {
    const response = await fetch(`${url}/health`).catch(() => null);
    if (response?.ok) {
      return true;
    }
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  return false;
}

/** Starts the API's dev entry on loopback, and resolves when it has migrated `databaseUrl` and is healthy. */
export async function startApiProcess(
  databaseUrl: string,
  options: ApiProcessOptions = {},
): Promise<ApiProcess> {
  const port = await findFreePort(options.port ?? 0);
  const url = `http://127.0.0.1:${port}`;
  const logFile =
    options.logFile ?? path.join(REPOSITORY_ROOT, `build/logs/api-${port}.log`);
  mkdirSync(path.dirname(logFile), {recursive: true});
  const logDescriptor = openSync(logFile, 'a');
  // `poetry run` replaces itself with Python, so signals reach the API.
  const child = spawn(
    'poetry',
    ['-C', 'server', 'run', 'python', '-m', 'dev'],
    {
      cwd: REPOSITORY_ROOT,
      stdio: ['ignore', logDescriptor, logDescriptor],
      env: {
        ...process.env,
        BCRYPT_ROUNDS: '4',
        DATABASE_URL: databaseUrl,
        PORT: String(port),
        ...options.environment,
      },
    },
  );
  closeSync(logDescriptor);
  await once(child, 'spawn');

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (isRunning(child)) {
      child.kill(signal);
      await once(child, 'exit');
    }
  }

  if (!(await waitUntilHealthy(url, child))) {
    await stop('SIGKILL');
    const logTail = readFileSync(logFile, 'utf8').slice(-LOG_TAIL_LENGTH);
    throw new Error(
      `The API did not start on port ${port}. ${logFile} ends with:\n${logTail}`,
    );
  }
  return {url, port, logFile, stop};
}
