import {spawnSync} from 'node:child_process';

export type PhonePlatform = 'android' | 'ios';

export const OUTPUT_DIRECTORY = 'build/phone';

/** Returns the command's stdout. On a non-zero exit, throws an error that includes its output. */
export function runCommand(
  command: string,
  commandArguments: string[],
  environment: Record<string, string> = {},
): string {
  const {error, status, stdout, stderr} = spawnSync(command, commandArguments, {
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...environment,
    },
    maxBuffer: Infinity,
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    // Codegen reports its errors on stdout.
    throw new Error(
      `${command} ${commandArguments.join(' ')} exited with status ${status}:\n${stdout}${stderr}`,
    );
  }
  return stdout;
}
