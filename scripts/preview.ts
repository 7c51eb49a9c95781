import {execFileSync} from 'node:child_process';
import {copyFileSync} from 'node:fs';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import sirv from 'sirv';

const BUILD_DIRECTORY = 'build/preview';

/** Keeps the Expo CLI from contacting Expo's services. */
export const expoEnvironment = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_METRO_LAZY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Copies the CanvasKit build that Skia depends on, so that the two versions always match. */
export function copyCanvasKit(): void {
  copyFileSync(
    require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    'dev/public/canvaskit.wasm',
  );
}

/** Makes a release build of the preview. */
export function buildPreview(): void {
  copyCanvasKit();
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', BUILD_DIRECTORY],
    {
      cwd: 'dev',
      env: {...process.env, ...expoEnvironment},
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

/** Serves the output of `buildPreview` on a free loopback port. */
export async function servePreview(): Promise<{url: string; stop: () => void}> {
  const server = createServer(sirv(`dev/${BUILD_DIRECTORY}`));
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  const {port} = server.address() as AddressInfo;
  return {url: `http://127.0.0.1:${port}`, stop: () => server.close()};
}
