import {EventQueue} from './EventQueue';
import {Model} from './Model';
import {Random} from './Random';
import {ServerObserver} from './ServerObserver';
import type {ServerUnderTest} from './ServerUnderTest';

const START_EPOCH_MS = Date.parse('2027-01-10T12:00:00+09:00');

/** The highest probability of each fault per request or storage call. */
const maxFaultRates = {
  lostRequest: 0.1,
  lostResponse: 0.25,
  lateRequest: 0.05,
  errorStatus: 0.1,
  errorAfterCommit: 0.05,
  invalidCursor: 0.05,
  storageError: 0.06,
  killAtWrite: 0.03,
};

export type FaultName = keyof typeof maxFaultRates;

export type InvariantName =
  | 'convergence'
  | 'noLoss'
  | 'noDuplicate'
  | 'noResurrection'
  | 'noUnsavedText'
  | 'noFalseConflict'
  | 'unlocksKept'
  | 'unlocksEarned'
  | 'overlayOnce'
  | 'automaticSync'
  | 'noServerError';

export interface Violation {
  invariant: InvariantName;
  message: string;
}

/** What the devices of one run share: time, randomness, the server, the model and the results. */
export class World {
  readonly random: Random;
  readonly queue = new EventQueue();
  readonly model = new Model();
  readonly serverObserver = new ServerObserver(this);
  readonly trace: string[] = [];
  readonly eventCounts: Record<string, number> = {};
  /** The first violation. Later ones are usually its consequences. */
  violation: Violation | null = null;
  /** Time that passed on the wall clock only, as while phones are suspended. */
  skippedMs = 0;
  /** The titles that the server accepted in a request that the app had already abandoned. */
  readonly lateTitles = new Set<string>();
  private readonly faultRates = new Map<string, number>();

  constructor(
    seed: number,
    readonly server: ServerUnderTest,
  ) {
    this.random = new Random(seed);
  }

  getEpochMs(): number {
    return START_EPOCH_MS + this.queue.elapsedMs + this.skippedMs;
  }

  /** Leaves some faults off and most rates low in each run, because frequent ones hide the effects of the others. */
  enableFaults(): void {
    for (const [name, maxRate] of Object.entries(maxFaultRates)) {
      const isEnabled = this.random.getBoolean(0.75);
      this.faultRates.set(
        name,
        isEnabled ? this.random.getFraction() ** 2 * maxRate : 0,
      );
    }
  }

  disableFaults(): void {
    this.faultRates.clear();
  }

  drawFault(name: FaultName): boolean {
    return this.random.getBoolean(this.faultRates.get(name) ?? 0);
  }

  logEvent(deviceName: string, eventName: string, detail = ''): void {
    this.eventCounts[eventName] = (this.eventCounts[eventName] ?? 0) + 1;
    const seconds = (this.queue.elapsedMs / 1000).toFixed(3);
    this.trace.push(
      `${seconds} ${deviceName} ${eventName} ${detail}`.trimEnd(),
    );
  }

  /** Records a violation unless `isSatisfied`. It does not throw, because it also runs inside the app's subscribers. */
  checkInvariant(
    invariant: InvariantName,
    isSatisfied: boolean,
    getMessage: () => string,
  ): void {
    if (!isSatisfied && !this.violation) {
      this.violation = {invariant, message: getMessage()};
      this.logEvent(
        'model',
        'violation',
        `${invariant}: ${this.violation.message}`,
      );
    }
  }
}
