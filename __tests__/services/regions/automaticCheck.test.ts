import {locationPresets} from '../../../dev/fakes/locationPresets';
import {
  flushPromises,
  setUpEnvironment,
  UNAVAILABLE,
} from '../support/TestDevice';

const DAY_MS = 24 * 60 * 60_000;
const environment = setUpEnvironment();
let device;
let location;

beforeEach(async () => {
  device = await environment.launchSignedUpDevice();
  location = device.adapters.location;
});

describe('without the permission', () => {
  it('never prompts', async () => {
    await device.emitForeground();

    expect(location.permissionRequestCount).toBe(0);
    expect(device.regionState.permission).toBe('requestable');
  });

  it('prompts once and takes no fix when the dialog emits a foreground event and is denied', async () => {
    location.promptAnswer = async () => {
      await device.emitForeground();
      return 'blocked';
    };
    await device.account.regions.requestPermission();
    for (let index = 0; index < 5; index++) {
      await device.emitForeground();
    }

    expect(location.permissionRequestCount).toBe(1);
    expect(location.positionRequests).toEqual([]);
  });

  it('keeps showing a refused prompt as blocked when the system reports requestable', async () => {
    jest.spyOn(location, 'requestPermission').mockResolvedValue('blocked');
    await device.account.regions.requestPermission();
    await device.emitForeground();

    expect(device.regionState.permission).toBe('blocked');
  });

  it('checks as soon as the prompt is granted', async () => {
    await device.account.regions.requestPermission();
    await flushPromises();

    expect(device.state.visits).toHaveLength(1);
  });
});

describe('with the permission', () => {
  beforeEach(() => {
    location.permission = 'granted';
  });

  it('takes one fix a day, without dialogs', async () => {
    await device.emitForeground();
    await device.emitForeground();
    await device.launch();

    expect(location.positionRequests).toEqual([{allowDialogs: false}]);
    expect(device.state.visits).toMatchObject([
      {district: '종로구', source: 'auto'},
    ]);
  });

  it('checks again on the next day', async () => {
    await device.emitForeground();
    environment.clock.advanceTime(DAY_MS);
    await device.emitForeground();

    expect(location.positionRequests).toHaveLength(2);
  });

  it('keeps one check in flight', async () => {
    device.connection.holdNext('POST /regions');
    await device.emitForeground();
    await device.emitForeground();

    expect(location.positionRequests).toHaveLength(1);
    expect(device.regionState.activeSource).toBe('auto');
  });

  it('takes no fix while switched off, but the manual check works', async () => {
    await device.account.settings.update({autoLocation: false});
    environment.clock.advanceTime(DAY_MS);
    await device.launch();
    expect(location.positionRequests).toEqual([]);

    expect(await device.account.regions.checkNow()).toMatchObject({
      status: 'new',
    });
  });

  it("waits for the account's settings on a new device", async () => {
    await device.account.settings.update({autoLocation: false});
    await device.sync();
    const newDevice = await environment.launchDevice();
    newDevice.adapters.location.permission = 'granted';
    await newDevice.signIn();

    expect(newDevice.adapters.location.positionRequests).toEqual([]);
  });

  it('checks after the first pull on a new device', async () => {
    const newDevice = await environment.launchDevice();
    newDevice.adapters.location.permission = 'granted';
    await newDevice.signIn();

    expect(newDevice.state.visits).toHaveLength(1);
  });

  it('leaves the day unchecked offline, and checks on reconnect', async () => {
    await device.setOnline(false);
    await device.emitForeground();
    expect(device.regionState.lastOutcome.status).toBe('deferred');
    expect(device.state.settings.lastAutoCheckDate).toBeNull();

    await device.setOnline(true);
    expect(location.positionRequests).toHaveLength(1);
    expect(device.state.settings.lastAutoCheckDate).toBe('2027-01-10');
  });

  it('leaves the day unchecked when the send fails', async () => {
    device.connection.addFault(UNAVAILABLE, {
      route: 'POST /regions',
      count: Infinity,
    });
    await device.emitForeground();

    expect(device.state.settings.lastAutoCheckDate).toBeNull();
  });

  it('registers a coarse fix deep inside a district', async () => {
    location.coordinates = locationPresets.gyeongju;
    location.accuracyMeters = 2000;
    await device.emitForeground();

    expect(device.state.visits).toMatchObject([{district: '경주시'}]);
  });

  it('stores nothing for a coarse fix near a border', async () => {
    location.coordinates = locationPresets.districtBorder;
    location.accuracyMeters = 2000;
    await device.emitForeground();

    expect(device.regionState.lastOutcome.status).toBe('imprecise');
    expect(device.state.visits).toEqual([]);
    expect(device.state.settings.lastAutoCheckDate).toBeNull();
  });
});
