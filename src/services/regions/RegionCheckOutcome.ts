import type {Visit} from '../../domain/types';

export type CheckSource = Visit['source'];

export type RegionCheckVerdict =
  /** `new`: the district was registered now. `visited`: it was registered before. */
  | {status: 'new' | 'visited'; visit: Visit}
  /** The position is in no district of Korea. */
  | {status: 'outside'}
  /** The accuracy circle of the fix reaches into another district. */
  | {status: 'imprecise'}
  /** The permission is not granted. */
  | {status: 'denied'}
  /** The device gave no fix. */
  | {status: 'servicesOff' | 'timeout' | 'playServicesMissing' | 'unavailable'}
  /** The device is offline or the server unreachable. The check runs again once connected. */
  | {status: 'deferred'}
  /** The account made a manual check within the cooldown; see `cooldownEndsAt`. */
  | {status: 'rateLimited'}
  /** The server refused the check, or the device could not store its result. */
  | {status: 'failed'; code: string};

export type RegionCheckOutcome = RegionCheckVerdict & {
  source: CheckSource;
  /** Epoch milliseconds on the app's clock. */
  checkedAt: number;
};
