import type {Clock} from './Clock';

export const nativeClock: Clock = {
  getNow: () => new Date(),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};
