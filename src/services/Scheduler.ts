export type CancelTimer = () => void;

/** The source of every timer in the services, so that tests can control time. */
export interface Scheduler {
  schedule(callback: () => void, delayMs: number): CancelTimer;
}

export const systemScheduler: Scheduler = {
  schedule(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
