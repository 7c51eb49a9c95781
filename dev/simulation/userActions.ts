import type {Account} from '../../src/services/account/Account';
import {locationPresets} from '../fakes/locationPresets';
import type {Credentials} from '../sampleData/SampleAccount';
import type {Device} from './Device';
import {
  continueRecordForm,
  createDiscardChoice,
  createRecord,
  openRecordForm,
  resolveFailedItem,
} from './recordActions';

type AccountAction = (device: Device, account: Account) => void;

function checkRegion(device: Device, {regions}: Account): void {
  const preset = device.world.random.pickElement(
    Object.values(locationPresets),
  );
  device.adapters.location.coordinates = preset;
  device.logEvent('checkRegion', preset.label);
  // The user does not wait for the result.
  void regions.checkNow();
}

function changeSetting(device: Device, {settings}: Account): void {
  const {random} = device.world;
  const changes = {
    [random.pickElement(['autoLocation', 'notifications'])]:
      random.getBoolean(0.7),
  };
  device.logEvent('changeSetting', JSON.stringify(changes));
  device.runAction(() => settings.update(changes));
}

function pullToRefresh(device: Device, {sync}: Account): void {
  device.logEvent('pullToRefresh');
  void sync.run();
}

export function dismissOverlay(device: Device, {unlockQueue}: Account): void {
  if (unlockQueue.store.getState().current) {
    const isRestSkipped = device.world.random.getBoolean(0.3);
    device.logEvent('dismissOverlay');
    device.runAction(async () => {
      await unlockQueue.finishAnimation();
      await (isRestSkipped ? unlockQueue.dismissAll() : unlockQueue.dismiss());
    });
  }
}

/** Confirms the warning about unsent records, which gives them up. */
function signOut(device: Device, {data}: Account): void {
  const {services} = device.process;
  device.logEvent('signOut');
  device.isErased = true;
  device.runAction(
    () =>
      services.session.signOut().catch((error: unknown) => {
        device.isErased = false;
        throw error;
      }),
    data.state.syncQueue.map(createDiscardChoice),
  );
}

const accountActions: [number, AccountAction][] = [
  [20, createRecord],
  [34, openRecordForm],
  [16, resolveFailedItem],
  [12, dismissOverlay],
  [7, checkRegion],
  [7, pullToRefresh],
  [3, changeSetting],
  [1, signOut],
];

/** Takes one step towards a signed-in app. Does nothing if it is signed in already. */
export function restoreSession(device: Device, credentials: Credentials): void {
  const {auth, session} = device.process.services;
  const {status} = session.store.getState();
  if (!device.process.isAlive) {
    device.logEvent('launch');
    device.launchApp();
  } else if (!device.isBusy && status === 'storageError') {
    device.logEvent('retryRestore');
    device.runAction(() => session.retryRestore());
  } else if (!device.isBusy && status === 'signedOut') {
    device.logEvent('signIn');
    // The sign-in screen asks for a connection.
    device.process.network.setOnline(true);
    device.runAction(() => auth.signIn(credentials));
  }
}

/** Performs one action that the device's current screen allows. */
export function runUserAction(device: Device, credentials: Credentials): void {
  const {account, isBusy, openRecord} = device;
  if (!account) {
    restoreSession(device, credentials);
  } else if (isBusy) {
    device.logEvent('wait');
  } else if (openRecord) {
    continueRecordForm(device, account, openRecord);
  } else {
    device.world.random.pickWeighted(accountActions)(device, account);
  }
}
