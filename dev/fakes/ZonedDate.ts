const MINUTE_MS = 60_000;

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Formatting one date calls several getters, and each `Intl` lookup is slow. */
let lastLookup = {epochMs: 0, timeZone: 'UTC', offsetMinutes: 0};

/** Returns the UTC offset of `timeZone` at `epochMs`, positive east of Greenwich. */
function getUtcOffsetMinutes(epochMs: number, timeZone: string): number {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      timeZoneName: 'longOffset',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  const [, sign, hours = '0', minutes = '0'] =
    /GMT([+-])(\d\d):(\d\d)/.exec(formatter.format(epochMs)) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/**
 * An instant whose local getters answer in `timeZone` instead of the process's
 * zone, as `new Date()` does on a phone set to that zone. Local setters are not
 * overridden.
 */
export class ZonedDate extends Date {
  constructor(
    instant: number | Date,
    private readonly timeZone = Intl.DateTimeFormat().resolvedOptions()
      .timeZone,
  ) {
    super(instant);
  }

  override getTimezoneOffset(): number {
    const epochMs = this.getTime();
    if (
      lastLookup.epochMs !== epochMs ||
      lastLookup.timeZone !== this.timeZone
    ) {
      const offsetMinutes = getUtcOffsetMinutes(epochMs, this.timeZone);
      lastLookup = {epochMs, timeZone: this.timeZone, offsetMinutes};
    }
    return -lastLookup.offsetMinutes;
  }

  override getFullYear(): number {
    return this.getWallClock().getUTCFullYear();
  }

  override getMonth(): number {
    return this.getWallClock().getUTCMonth();
  }

  override getDate(): number {
    return this.getWallClock().getUTCDate();
  }

  override getDay(): number {
    return this.getWallClock().getUTCDay();
  }

  override getHours(): number {
    return this.getWallClock().getUTCHours();
  }

  override getMinutes(): number {
    return this.getWallClock().getUTCMinutes();
  }

  /** date-fns copies a date through this method, so the copy keeps the zone. */
  [Symbol.for('constructDateFrom')](instant: number | Date): ZonedDate {
    return new ZonedDate(instant, this.timeZone);
  }

  /** Returns a date whose UTC fields are this date's local fields. */
  private getWallClock(): Date {
    return new Date(this.getTime() - this.getTimezoneOffset() * MINUTE_MS);
  }
}
