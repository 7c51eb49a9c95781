import {locationPresets} from '../../../dev/fakes/locationPresets';
import {flushPromises, REFUSED, setUpEnvironment} from '../support/TestDevice';

const environment = setUpEnvironment();
let device;
let location;

beforeEach(async () => {
  device = await environment.launchSignedUpDevice();
  location = device.adapters.location;
  await device.account.settings.update({autoLocation: false});
  await device.sync();
});

async function checkNow() {
  const outcome = await device.account.regions.checkNow();
  await flushPromises();
  return outcome;
}

it('registers a new district and presents its unlock', async () => {
  location.coordinates = locationPresets.sejong;

  expect(await checkNow()).toMatchObject({
    status: 'new',
    source: 'manual',
    visit: {district: '세종시'},
  });
  expect(device.overlay.current.achievementId).toBe('districts_1');
});

it('holds a new district until it is acknowledged', async () => {
  await checkNow();
  expect(device.regionState.newVisit.district).toBe('종로구');

  device.account.regions.acknowledgeNewVisit();
  expect(device.regionState.newVisit).toBeNull();
});

it('sends only the names and the date', async () => {
  await checkNow();

  expect(device.connection.findRequests('POST /regions')[0].body).toEqual({
    province: '서울특별시',
    district: '종로구',
    checkedOn: '2027-01-10',
  });
});

it('keeps no coordinate in storage or in state', async () => {
  await checkNow();
  const storedValues = [...device.adapters.storage.entries.values()];

  expect(JSON.stringify([storedValues, device.regionState])).not.toMatch(
    /latitude|longitude|37\.5796|126\.977/,
  );
});

it('changes nothing for a visited district', async () => {
  await checkNow();
  await environment.advanceTime(60_000);

  expect((await checkNow()).status).toBe('visited');
  expect(device.state.visits).toHaveLength(1);
});

it('stores nothing and starts no cooldown outside Korea', async () => {
  location.coordinates = locationPresets.tsushima;

  expect((await checkNow()).status).toBe('outside');
  expect(device.connection.findRequests('POST /regions')).toEqual([]);
  expect(device.account.regions.getCooldownSeconds()).toBe(0);
});

it('takes no fix during the cooldown', async () => {
  await checkNow();
  await environment.advanceTime(59_000);

  expect((await checkNow()).status).toBe('rateLimited');
  expect(location.positionRequests).toHaveLength(1);
});

it("takes the cooldown from the server's Retry-After after a restart", async () => {
  await checkNow();
  await environment.advanceTime(20_000);
  await device.launch();

  expect((await checkNow()).status).toBe('rateLimited');
  expect(device.account.regions.getCooldownSeconds()).toBe(40);
});

it('takes one fix when the button is tapped twice', async () => {
  await Promise.all([checkNow(), checkNow()]);

  expect(location.positionRequests).toEqual([{allowDialogs: true}]);
});

it('reports a denied permission without a fix', async () => {
  location.promptAnswer = 'blocked';

  expect((await checkNow()).status).toBe('denied');
  expect(location.positionRequests).toEqual([]);
});

it.each([
  ['permissionDenied', 'denied'],
  ['servicesOff', 'servicesOff'],
  ['timeout', 'timeout'],
  ['playServicesMissing', 'playServicesMissing'],
  ['unavailable', 'unavailable'],
])('reports the position error %s as %s', async (error, status) => {
  location.error = error;

  expect((await checkNow()).status).toBe(status);
});

it("reports the server's refusal with its code", async () => {
  device.connection.addFault(REFUSED, {route: 'POST /regions'});

  expect(await checkNow()).toMatchObject({
    status: 'failed',
    code: 'validation_failed',
  });
});

it('runs an offline check on reconnect, also after a restart', async () => {
  await device.setOnline(false);
  expect((await checkNow()).status).toBe('deferred');

  await device.launch();
  await device.setOnline(true);
  expect(device.state.visits).toMatchObject([{source: 'manual'}]);
  expect(device.state.isRegionCheckDeferred).toBe(false);
});

it('runs a deferred check once an unreachable server answers again', async () => {
  device.connection.isOffline = true;
  expect((await checkNow()).status).toBe('deferred');

  device.connection.isOffline = false;
  await environment.advanceTime(1000);
  expect(device.state.visits).toHaveLength(1);
});

it('does not lose its result to a pull that was already in flight', async () => {
  const visitPull = device.connection.holdNext('GET /regions', 'heldResponse');
  const syncing = device.sync();
  await visitPull.arrival;
  const checking = checkNow();
  await flushPromises();
  visitPull.release();
  await Promise.all([syncing, checking]);

  expect(device.state.visits).toHaveLength(1);
});
