import {execFileSync} from 'node:child_process';

export type PhonePlatform = 'android' | 'ios';

export const OUTPUT_DIRECTORY = 'build/phone';

/** Returns the command's stdout. On a non-zero exit, throws an error that includes its stderr. */
export function runCommand(
  command: string,
  commandArguments: string[],
  environment: Record<string, string> = {},
): string {
  return execFileSync(command, commandArguments, {
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...environment,
    },
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}
