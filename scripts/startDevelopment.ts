import concurrently, {
  type ConcurrentlyCommandInput,
  type ConcurrentlyResult,
} from 'concurrently';
import once from 'lodash-es/once';
import {existsSync} from 'node:fs';
import {setTimeout as sleep} from 'node:timers/promises';
import which from 'which';
import {createSampleAccounts} from '../dev/sampleData/createSampleAccounts';
import {testLogins} from '../dev/sampleData/testLogins';
import {copyCanvasKit, expoEnvironment} from './preview';

const POLL_INTERVAL_MS = 250;

const PORT = process.env.PORT ?? '8000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
const apiUrl = `http://127.0.0.1:${PORT}`;
const metroUrl = `http://localhost:${METRO_PORT}`;
const previewUrl = `http://localhost:${PREVIEW_PORT}`;

const startedGroups: ConcurrentlyResult[] = [];

/** Starts `commands`. When one of them exits, everything stops. */
function startCommands(commands: ConcurrentlyCommandInput[]): void {
  const group = concurrently(commands, {
    prefix: 'name',
    killOthersOn: ['failure', 'success'],
  });
  startedGroups.push(group);
  group.result.then(
    () => stopAll(0),
    () => stopAll(1),
  );
}

async function stopAll(exitCode: number): Promise<never> {
  startedGroups
    .flatMap(group => group.commands)
    .forEach(command => command.kill());
  await Promise.allSettled(startedGroups.map(group => group.result));
  process.exit(exitCode);
}

async function waitUntilResponding(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) {
    await sleep(POLL_INTERVAL_MS);
  }
}

function printSummary(): void {
  const logins = Object.values(testLogins).map(
    ({loginId, password, description}) =>
      `  ${loginId} / ${password} (${description})`,
  );
  const lines = [
    '',
    `Preview  ${previewUrl}`,
    `API      ${apiUrl}`,
    `Metro    ${metroUrl} (for the phone build)`,
    '',
    'Sign up in the app, or use a test login:',
    ...logins,
    '',
  ];
  console.log(lines.join('\n'));
}

async function startDevelopment(): Promise<void> {
  if (!which.sync('poetry', {nothrow: true}) || !existsSync('server/.venv')) {
    console.error(
      "The server's packages are missing. Install Poetry, then run: poetry -C server install",
    );
    process.exit(1);
  }
  startCommands([
    {
      name: 'api',
      command: 'npm run --silent dev:server',
      env: {PORT, LOG_LEVEL: process.env.LOG_LEVEL ?? 'WARNING'},
    },
  ]);
  await waitUntilResponding(`${apiUrl}/health`);

  copyCanvasKit();
  startCommands([
    {
      name: 'metro',
      command: `expo start --port ${METRO_PORT}`,
      env: expoEnvironment,
    },
    {
      name: 'preview',
      command: `expo start dev --web --localhost --port ${PREVIEW_PORT}`,
      env: {...expoEnvironment, BROWSER: 'none', EXPO_PUBLIC_API_URL: apiUrl},
    },
  ]);
  await createSampleAccounts(apiUrl, ['newAccount', 'yearOfUse']);
  await waitUntilResponding(previewUrl);
  // A session that starts while the server's clock is in the past would expire at once.
  const printSummaryOnce = once(printSummary);
  await createSampleAccounts(apiUrl, ['largeAccount'], printSummaryOnce);
  printSummaryOnce();
  console.log(`${testLogins.largeAccount.loginId} has all of its records.`);
}

startDevelopment().catch((error: unknown) => {
  console.error(`Creating the sample accounts failed: ${error}`);
  return stopAll(1);
});
