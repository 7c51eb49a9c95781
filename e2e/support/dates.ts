import {FakeClock} from '../../dev/fakes/FakeClock';
import {addCalendarDays, toLocalDate} from '../../src/domain/dates';

/** Returns today's date in the preview's default time zone. */
export function getToday(): string {
  return toLocalDate(new FakeClock().getNow());
}

export function getPastDate(dayCount: number): string {
  return addCalendarDays(getToday(), -dayCount);
}
