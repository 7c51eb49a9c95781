import {millisecondsInMinute} from 'date-fns/constants';
import {type Credentials, SampleAccount} from '../sampleData/SampleAccount';
import {checkFinalState} from './checkFinalState';
import {Device} from './Device';
import {environmentActions} from './environmentActions';
import {listFailedItems, resolveFailedItem} from './recordActions';
import type {ServerUnderTest} from './ServerUnderTest';
import {dismissOverlay, restoreSession, runUserAction} from './userActions';
import {World} from './World';

export const DEFAULT_STEP_COUNT = 250;

const DEVICE_NAMES = ['phone1', 'phone2', 'phone3'];
const USER_ACTION_PROBABILITY = 0.75;
/** Longer than the app's longest backoff plus a `Retry-After`. */
const RETRY_WINDOW_MS = 7 * millisecondsInMinute;
const ROUND_DURATION_MS = 30_000;
const MAX_ROUND_COUNT = 100;

/** Short pauses interrupt storage writes and requests; long ones let retries and timeouts run. */
const maxPausesMs: [number, number][] = [
  [3, 20],
  [4, 400],
  [3, 4000],
  [1, 40_000],
];

export type SimulationResult = Pick<
  World,
  'violation' | 'trace' | 'eventCounts'
>;

async function runFaultPhase(
  world: World,
  devices: Device[],
  credentials: Credentials,
  stepCount: number,
): Promise<void> {
  const {queue, random} = world;
  world.enableFaults();
  for (let step = 0; step < stepCount && !world.violation; step += 1) {
    const device = random.pickElement(devices);
    if (!device.process.isAlive || random.getBoolean(USER_ACTION_PROBABILITY)) {
      runUserAction(device, credentials);
    } else {
      await random.pickWeighted(environmentActions)(device);
    }
    await queue.advanceTime(
      random.getInteger(0, random.pickWeighted(maxPausesMs)),
    );
  }
  world.disableFaults();
}

/** Once the faults end, every running app must send its writes with no action by the user. */
async function checkAutomaticSync(
  world: World,
  devices: Device[],
): Promise<void> {
  for (const {adapters, process} of devices) {
    adapters.clock.offsetMs = 0;
    process.network.setOnline(true);
  }
  await world.queue.advanceTime(RETRY_WINDOW_MS);
  for (const {account, name} of devices) {
    const item = account?.data.state.syncQueue.find(
      ({status}) => status === 'pending',
    );
    world.checkInvariant(
      'automaticSync',
      !item,
      () => `${name} has not sent ${item?.record.title}`,
    );
  }
}

/** Performs one action that `device` needs from the user, or else pulls. Returns true when it needed none. */
function resolveNextTask(device: Device, credentials: Credentials): boolean {
  const {account} = device;
  if (!account) {
    restoreSession(device, credentials);
  } else if (listFailedItems(account).length > 0) {
    resolveFailedItem(device, account);
  } else if (account.unlockQueue.store.getState().current) {
    dismissOverlay(device, account);
  } else {
    void account.sync.run();
    return account.data.state.outbox.length === 0;
  }
  return false;
}

/** Runs rounds until three in a row needed nothing, so that every device has pulled the last write. */
async function settleDevices(
  world: World,
  devices: Device[],
  credentials: Credentials,
): Promise<void> {
  let idleRoundCount = 0;
  for (let round = 0; idleRoundCount < 3 && !world.violation; round += 1) {
    world.checkInvariant(
      'convergence',
      round < MAX_ROUND_COUNT,
      () => `The devices are not idle after ${round} rounds`,
    );
    const isIdle = devices
      .map(device => resolveNextTask(device, credentials))
      .every(Boolean);
    idleRoundCount = isIdle ? idleRoundCount + 1 : 0;
    await world.queue.advanceTime(ROUND_DURATION_MS);
  }
}

/** Runs three devices of one new account against `server`. Equal arguments give equal runs. */
export async function runSimulation(
  server: ServerUnderTest,
  seed: number,
  stepCount = DEFAULT_STEP_COUNT,
): Promise<SimulationResult> {
  const world = new World(seed, server);
  const credentials = {loginId: `seed_${seed}`, password: 'acorn2harvest'};
  const devices = DEVICE_NAMES.map(name => new Device(name, world));

  await world.queue.advanceTime(ROUND_DURATION_MS);
  const firstDevice = devices[0]!;
  firstDevice.runAction(() =>
    firstDevice.process.services.auth.signUp(credentials),
  );
  await world.queue.advanceTime(ROUND_DURATION_MS);

  await runFaultPhase(world, devices, credentials, stepCount);
  await checkAutomaticSync(world, devices);
  await settleDevices(world, devices, credentials);
  if (!world.violation) {
    const client = await SampleAccount.signIn(
      server.url,
      credentials,
      server.adapter,
    );
    await checkFinalState(world, devices, client);
  }
  return world;
}
