import sortedLastIndexBy from 'lodash-es/sortedLastIndexBy';
import {setImmediate as drainMicrotasks} from 'node:timers/promises';
import type {CancelTimer} from '../../src/services/Scheduler';

interface ScheduledEvent {
  dueAtMs: number;
  callback: (() => unknown) | null;
}

/** Virtual time. Events run one at a time, so a seed determines the order of everything. */
export class EventQueue {
  elapsedMs = 0;
  /** In ascending `dueAtMs`, and in scheduling order for equal times. */
  private readonly events: ScheduledEvent[] = [];

  /** If `callback` returns a promise, virtual time stands still until it resolves. */
  schedule(callback: () => unknown, delayMs: number): CancelTimer {
    const event: ScheduledEvent = {dueAtMs: this.elapsedMs + delayMs, callback};
    this.events.splice(
      sortedLastIndexBy(this.events, event, 'dueAtMs'),
      0,
      event,
    );
    return () => {
      event.callback = null;
    };
  }

  async advanceTime(durationMs: number): Promise<void> {
    const endMs = this.elapsedMs + durationMs;
    await drainMicrotasks();
    while (this.events[0] && this.events[0].dueAtMs <= endMs) {
      const {dueAtMs, callback} = this.events.shift()!;
      if (callback) {
        this.elapsedMs = dueAtMs;
        await callback();
        await drainMicrotasks();
      }
    }
    this.elapsedMs = endMs;
  }
}
