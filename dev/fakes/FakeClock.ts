import type {Clock} from '../../src/platform/clock/Clock';
import {ZonedDate} from './ZonedDate';

export interface FakeClockOptions {
  /** Stops the clock at this instant. Without it, the clock follows the system time. */
  now?: Date | string;
  /** Defaults to Asia/Seoul. */
  timeZone?: string;
}

export class FakeClock implements Clock {
  /** Added to the fixed instant or to the system time. */
  offsetMs = 0;
  timeZone: string;
  private fixedEpochMs: number | null;

  constructor({now, timeZone = 'Asia/Seoul'}: FakeClockOptions = {}) {
    this.fixedEpochMs = now === undefined ? null : new Date(now).getTime();
    this.timeZone = timeZone;
  }

  getNow(): Date {
    return new ZonedDate(this.getBaseEpochMs() + this.offsetMs, this.timeZone);
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  /** Stops the clock at `now`. */
  setNow(now: Date | string): void {
    this.fixedEpochMs = new Date(now).getTime();
    this.offsetMs = 0;
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  protected getBaseEpochMs(): number {
    return this.fixedEpochMs ?? Date.now();
  }
}
