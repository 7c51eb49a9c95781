import {act, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {districts, findProvince} from '../../../../src/domain/catalog';
import {ProvinceList} from '../../../../src/screens/main/regions/ProvinceList';
import {
  createLocatedApp,
  jongno,
  launchOnRegionsTab,
} from '../../../support/regionActions';
import {createTestApp, pressButton} from '../../../support/renderApp';

const jejuDistricts = findProvince('제주특별자치도')!.districts;

it('invites the first check in an empty account', async () => {
  await launchOnRegionsTab(await createTestApp());

  expect(await screen.findByText('Start where you are')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', {name: /\d+ districts?$/})).toHaveLength(
    16,
  );
});

it('shows the totals and first-visit dates', async () => {
  await launchOnRegionsTab(await createLocatedApp([jongno, ...jejuDistricts]));

  expect(
    await screen.findByLabelText(
      '3 of 230 districts visited. Districts in 2 of 16 provinces',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('1 of 25 districts visited')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Jongno-gu, first visited 10 Jan 2027'),
  ).toBeOnTheScreen();
});

it.each([
  ['24 still to visit', 'Mapo-gu'],
  ['Busan', 'Haeundae-gu'],
])('expands "%s" to its districts', async (label, district) => {
  await launchOnRegionsTab(await createLocatedApp());
  expect(screen.queryByText(district)).toBeNull();

  await pressButton(label);

  expect(screen.getByText(district)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: label})).toBeExpanded();
});

it('marks a complete province', async () => {
  await launchOnRegionsTab(await createLocatedApp(jejuDistricts));

  expect(await screen.findByText('Complete!')).toBeOnTheScreen();
  expect(screen.queryByText(/still to visit/)).toBeNull();
});

it('renders only the first provinces at once when all 230 districts are visited', async () => {
  await launchOnRegionsTab(await createLocatedApp(districts));

  expect(await screen.findByText(/^Every district in Korea/)).toBeOnTheScreen();
  expect(screen.getAllByText('Complete!').length).toBeLessThan(16);
  expect(screen.queryByText('Still to explore')).toBeNull();
});

it("shows another device's visit after a pull to refresh", async () => {
  const app = await createLocatedApp();
  await launchOnRegionsTab(app);
  await app.account.addVisits([
    {...jongno, district: '마포구', firstVisitedOn: '2027-01-10'},
  ]);

  const control = screen
    .UNSAFE_getByType(ProvinceList)
    .findByType(RefreshControl);
  await act(() => control.props.onRefresh());

  expect(screen.getByText('Mapo-gu')).toBeOnTheScreen();
});

it('shows no empty state while the first pull of the visits is in flight', async () => {
  const app = await createLocatedApp();
  const request = app.connection.holdNext('GET /regions');

  await launchOnRegionsTab(app);

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(screen.queryByText('Start where you are')).toBeNull();
  request.release();
  await screen.findByText('Jongno-gu');
});

it('recovers from a failed first load', async () => {
  const app = await createLocatedApp();
  app.connection.addFault({kind: 'lostRequest'}, {count: Infinity});
  await launchOnRegionsTab(app);
  await screen.findByText(/^Can't connect/);

  app.connection.clearFaults();
  await pressButton('Try again');

  expect(await screen.findByText('Jongno-gu')).toBeOnTheScreen();
});
