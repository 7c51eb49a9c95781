const BASE_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60_000;

/** Returns an exponential delay, jittered by `random` in [0, 1), and never below the server's `Retry-After`. */
export function getRetryDelayMs(
  failureCount: number,
  retryAfterSeconds: number | null,
  random: number,
): number {
  const ceilingMs = Math.min(
    BASE_DELAY_MS * 2 ** (failureCount - 1),
    MAX_DELAY_MS,
  );
  return (retryAfterSeconds ?? 0) * 1000 + (ceilingMs * (1 + random)) / 2;
}
