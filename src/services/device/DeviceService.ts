import {createStore, type StoreApi} from 'zustand/vanilla';
import {toLocalDate} from '../../domain/dates';
import type {LocalDate} from '../../domain/types';
import type {PlatformAdapters} from '../../platform/PlatformAdapters';
import type {CancelTimer, Scheduler} from '../Scheduler';

const MINUTE_MS = 60_000;

export interface DeviceState {
  today: LocalDate;
  isOnline: boolean;
}

/** Publishes the device's local date and its connectivity. */
export class DeviceService {
  readonly store: StoreApi<DeviceState>;
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly adapters: Pick<PlatformAdapters, 'clock' | 'network'>,
    private readonly scheduler: Scheduler,
  ) {
    this.store = createStore(() => this.readState());
  }

  /** Reads the date and the connectivity, and keeps the date current until `stop`. */
  refresh(): void {
    this.stop();
    // Midnight always falls on a full local hour, also on days with a clock change.
    const now = this.adapters.clock.getNow();
    const delayMs =
      (60 - now.getMinutes()) * MINUTE_MS - (now.getTime() % MINUTE_MS);
    this.cancelTimer = this.scheduler.schedule(() => this.refresh(), delayMs);
    this.store.setState(this.readState());
  }

  stop(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }

  private readState(): DeviceState {
    return {
      today: toLocalDate(this.adapters.clock.getNow()),
      isOnline: this.adapters.network.isOnline(),
    };
  }
}
