import {create as createAxios} from 'axios';
import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import type {Device} from './Device';

const TIME_ZONES = [
  'Asia/Seoul',
  'Pacific/Honolulu',
  'America/New_York',
  'Asia/Kathmandu',
  'Pacific/Auckland',
];

type EnvironmentAction = (device: Device) => void | Promise<void>;

function changeConnectivity(device: Device): void {
  const isOnline = device.world.random.getBoolean(0.75);
  device.logEvent(isOnline ? 'online' : 'offline');
  device.process.network.setOnline(isOnline);
}

function emitForeground(device: Device): void {
  device.logEvent('foreground');
  device.process.lifecycle.emitForeground();
}

function restartApp(device: Device): void {
  device.logEvent('restart');
  device.launchApp();
}

/** Ends the device's session on the server, so that its next request gets a real 401. */
async function revokeSession(device: Device): Promise<void> {
  const {token} = device.adapters.tokenStorage;
  const {url, adapter} = device.world.server;
  device.logEvent('revokeSession');
  await createAxios({baseURL: url, adapter, validateStatus: null}).post(
    '/auth/signout',
    undefined,
    {
      headers: {Authorization: `Bearer ${token}`},
    },
  );
}

/** Skips to the last seconds of the device's day, so that the next actions straddle midnight. */
function skipToMidnight(device: Device): void {
  const {world} = device;
  const now = device.adapters.clock.getNow();
  const timeOfDayMs =
    (now.getTime() - now.getTimezoneOffset() * millisecondsInMinute) %
    millisecondsInDay;
  const remainingMs =
    millisecondsInDay - timeOfDayMs - world.random.getInteger(0, 5000);
  // Eight more days make the token due for a refresh.
  const extraDayCount = world.random.getBoolean(0.15) ? 8 : 0;
  world.skippedMs +=
    Math.max(remainingMs, 0) + extraDayCount * millisecondsInDay;
  device.logEvent('midnight', new Date(world.getEpochMs()).toISOString());
}

function changeTimeZone(device: Device): void {
  const {clock} = device.adapters;
  clock.timeZone = device.world.random.pickElement(TIME_ZONES);
  device.logEvent('changeTimeZone', clock.timeZone);
}

/** A clock that is days ahead makes the server refuse dates that the form accepts. */
function changeClockError(device: Device): void {
  const dayCount = device.world.random.pickElement([0, 0, 3, -1]);
  device.adapters.clock.offsetMs = dayCount * millisecondsInDay;
  device.logEvent('changeClockError', `${dayCount} days`);
}

export const environmentActions: [number, EnvironmentAction][] = [
  [10, changeConnectivity],
  [6, emitForeground],
  [3, restartApp],
  [2, skipToMidnight],
  [2, changeTimeZone],
  [2, changeClockError],
  [1, revokeSession],
];
