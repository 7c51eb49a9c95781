import {flushPromises, REFUSED, setUpEnvironment} from '../support/TestDevice';

const environment = setUpEnvironment();
const FIVE_KM_RUN = {categoryId: 'exercise', distanceKm: 5};
const FIVE_KM_IDS = ['exercise_1', 'exercise_5km', 'first_record'];
let device;

beforeEach(async () => {
  device = await environment.launchSignedUpDevice();
});

function listSeenFlags() {
  return environment.server.getAccount('mina').unlocks.map(({seen}) => seen);
}

describe('with the notification permission', () => {
  beforeEach(() => {
    device.adapters.notifier.permission = 'granted';
  });

  it('presents a batch in catalog order, one at a time', async () => {
    await device.createRecord(FIVE_KM_RUN);

    for (const [index, achievementId] of FIVE_KM_IDS.entries()) {
      expect(device.overlay).toMatchObject({
        current: {achievementId},
        index,
        totalCount: 3,
      });
      await device.dismissOverlay();
    }
    expect(device.overlay.current).toBeNull();
    expect(device.notifiedIds).toEqual(FIVE_KM_IDS);
  });

  it('dismisses one unlock when OK is tapped twice', async () => {
    await device.createRecord(FIVE_KM_RUN);
    await Promise.all([device.dismissOverlay(), device.dismissOverlay()]);

    expect(device.overlay.index).toBe(1);
  });

  it('marks the whole batch as seen when the rest is skipped', async () => {
    await device.createRecord(FIVE_KM_RUN);
    await device.account.unlockQueue.dismissAll();
    await flushPromises();

    expect(device.overlay.current).toBeNull();
    expect(listSeenFlags()).toEqual([true, true, true]);
  });

  it('continues a batch after a restart without repeating an unlock', async () => {
    await device.createRecord(FIVE_KM_RUN);
    await device.launch();

    expect(device.overlay.current.achievementId).toBe('exercise_5km');
  });

  it('marks an unlock as seen only after it has left the screen', async () => {
    await device.createRecord();
    expect(listSeenFlags()).toEqual([false]);

    await device.launch();
    expect(listSeenFlags()).toEqual([true]);
  });

  it('plays an unlock dismissed offline once, and on no other device', async () => {
    await device.setOnline(false);
    await device.createRecord();
    await device.dismissOverlay();
    await device.setOnline(true);
    await device.launch();
    const otherDevice = await environment.launchSignedInDevice();

    expect(device.overlay.current).toBeNull();
    expect(device.notifiedIds).toEqual(['first_record']);
    expect(otherDevice.overlay.current).toBeNull();
  });

  it('does not replay an unlock that a failed write earns again', async () => {
    device.connection.addFault(REFUSED, {route: 'POST /records'});
    await device.createRecord();
    await device.dismissOverlay();
    await device.resolveFirstItem('retry');

    expect(device.overlay.current).toBeNull();
    expect(listSeenFlags()).toEqual([true]);
  });

  it('closes the overlay when the dismissal cannot be stored', async () => {
    await device.createRecord();
    device.adapters.storage.failNextWrite();
    await device.dismissOverlay();

    expect(device.overlay.current).toBeNull();
    expect(listSeenFlags()).toEqual([true]);
  });

  it('shows the overlay alone when notifications are off', async () => {
    await device.account.settings.update({notifications: false});
    await device.createRecord();

    expect(device.overlay.current).not.toBeNull();
    expect(device.notifiedIds).toEqual([]);
  });
});

describe('before the notification permission is requested', () => {
  beforeEach(() => device.createRecord());

  it('does not prompt during the animation', () => {
    expect(device.adapters.notifier.permissionRequestCount).toBe(0);
  });

  it('notifies of the first unlock once the prompt is granted', async () => {
    await device.account.unlockQueue.finishAnimation();

    expect(device.notifiedIds).toEqual(['first_record']);
  });

  it('prompts once per device and shows nothing after a denial', async () => {
    device.adapters.notifier.promptAnswer = 'denied';
    await device.account.unlockQueue.finishAnimation();
    await device.launch();
    await device.createRecord(FIVE_KM_RUN);
    await device.account.unlockQueue.finishAnimation();

    expect(device.adapters.notifier.permissionRequestCount).toBe(1);
    expect(device.notifiedIds).toEqual([]);
  });
});
