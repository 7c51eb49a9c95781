import {act, renderHook} from '@testing-library/react-native';
import {ServicesProvider} from '../../src/context/ServicesProvider';
import {useBook} from '../../src/context/useBook';
import {useIsOnline} from '../../src/context/useIsOnline';
import {usePreferences} from '../../src/context/usePreferences';
import {useRecord, useRecords} from '../../src/context/useRecords';
import {useCooldownSeconds} from '../../src/context/useRegionCheck';
import {useSession} from '../../src/context/useSession';
import {
  useDownloadProgress,
  useRefresh,
  useSyncStatus,
} from '../../src/context/useSyncStatus';
import {REFUSED, setUpEnvironment} from '../services/support/TestDevice';

const environment = setUpEnvironment();
let device;

beforeEach(async () => {
  device = await environment.launchSignedUpDevice();
});

function renderWithServices(useHook) {
  const wrapper = ({children}) => (
    <ServicesProvider services={device.services}>{children}</ServicesProvider>
  );
  return renderHook(useHook, {wrapper}).result;
}

it('shows a save in the book', async () => {
  const book = renderWithServices(useBook);
  await act(() => device.createRecord());

  expect([...book.current.unlockedIds]).toEqual(['first_record']);
  expect(book.current.streakDayCount).toBe(1);
});

it('ends the streak when the date changes', async () => {
  await device.createRecord({date: '2027-01-09'});
  await device.setOnline(false);
  const book = renderWithServices(useBook);
  await act(() => environment.advanceTime(12 * 60 * 60_000));

  expect(book.current.streakDayCount).toBe(0);
});

it('does not re-render a record when another is saved', async () => {
  const {id} = await device.createRecord();
  const useOneRecord = jest.fn(() => useRecord(id));
  renderWithServices(useOneRecord);
  await act(() => device.createRecord());

  expect(useOneRecord).toHaveBeenCalledTimes(1);
});

it('follows an edit of a record', async () => {
  const created = await device.createRecord();
  const record = renderWithServices(() => useRecord(created.id));
  await act(() => device.updateRecord(created, {title: 'Edited'}));

  expect(record.current.title).toBe('Edited');
});

it('counts pending and failed records', async () => {
  device.connection.addFault(REFUSED, {route: 'POST /records'});
  await device.createRecord();
  await device.setOnline(false);
  await device.createRecord();

  expect(renderWithServices(useSyncStatus).current).toMatchObject({
    pendingCount: 1,
    failedCount: 1,
    unsentCount: 2,
  });
});

it('reports the first download until it completes', async () => {
  environment.seedRecords(3);
  device = await environment.launchDevice();
  const page = device.connection.holdNext('GET /records');
  await device.signIn();
  const progress = renderWithServices(useDownloadProgress);
  expect(progress.current).toEqual({downloadedCount: 0, totalCount: 3});

  page.release();
  await act(() => device.sync());
  expect(progress.current).toBeNull();
});

it('is refreshing until the requested pass ends', async () => {
  const pull = device.connection.holdNext('GET /book');
  const refresh = renderWithServices(useRefresh);
  act(() => void refresh.current.refresh());
  expect(refresh.current.isRefreshing).toBe(true);

  pull.release();
  await act(() => device.sync());
  expect(refresh.current.isRefreshing).toBe(false);
});

it('counts the cooldown down to zero', async () => {
  const seconds = renderWithServices(useCooldownSeconds);
  await act(() => device.account.regions.checkNow());
  expect(seconds.current).toBe(60);

  await act(() => environment.advanceTime(1000));
  expect(seconds.current).toBe(59);
  await act(() => environment.advanceTime(59_000));
  expect(seconds.current).toBe(0);
});

it('follows connectivity', async () => {
  const isOnline = renderWithServices(useIsOnline);
  await act(() => device.setOnline(false));

  expect(isOnline.current).toBe(false);
});

it('follows a preference', async () => {
  const preferences = renderWithServices(usePreferences);
  await act(() => device.services.preferences.update({language: 'ko'}));

  expect(preferences.current.language).toBe('ko');
});

it("lets a screen render during sign-out, and then shows only the next account's records", async () => {
  await device.createRecord();
  const view = renderWithServices(() => [
    useSession().status,
    useRecords().length,
  ]);
  await act(() => device.services.session.signOut());
  expect(view.current[0]).toBe('signedOut');

  await act(() => device.signUp('joon'));
  expect(view.current).toEqual(['signedIn', 0]);
});
