import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {
  createFakeAdapters,
  type FakeAdapterOptions,
} from '../../dev/fakes/createFakeAdapters';
import {FaultInjector} from '../../dev/memoryServer/FaultInjector';
import {MemoryServer} from '../../dev/memoryServer/MemoryServer';
import {addRemoteRecords} from '../../dev/sampleData/remoteWrites';
import {SampleAccount} from '../../dev/sampleData/SampleAccount';
import {DotoryApp} from '../../src/DotoryApp';
import {createServices} from '../../src/services/createServices';
import {TODAY} from './builders';

const apiUrl = 'https://api.test';

export const credentials = {loginId: 'walker', password: 'maple4lantern'};

/** One phone and an in-memory server with an empty account, at noon on 2027-01-10 in Seoul. */
export async function createTestApp(options: FakeAdapterOptions = {}) {
  const adapters = createFakeAdapters({
    now: '2027-01-10T12:00:00+09:00',
    ...options,
  });
  const server = new MemoryServer({clock: adapters.clock});
  const connection = new FaultInjector(server.adapter);
  adapters.network.subscribe(isOnline => (connection.isOffline = !isOnline));
  const account = await SampleAccount.signUp(
    apiUrl,
    credentials,
    server.adapter,
  );

  /** Renders the whole app on what the phone's storage holds. */
  async function launch() {
    render(
      <DotoryApp
        adapters={adapters}
        apiUrl={apiUrl}
        httpAdapter={connection.adapter}
      />,
    );
    await flushPromises();
  }

  async function launchSignedIn({isPrimerShown = true} = {}) {
    const services = createServices({
      adapters: {
        ...adapters,
        network: {isOnline: () => false, subscribe: () => () => {}},
      },
      apiUrl,
      httpAdapter: server.adapter,
      formatUnlockNotification: () => ({title: '', body: ''}),
    });
    await services.start();
    await services.preferences.update({isPrimerShown});
    await services.auth.signIn(credentials);
    await services.stop();
    await launch();
  }

  return {account, adapters, connection, server, launch, launchSignedIn};
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;
export type RemoteRecords = Parameters<typeof addRemoteRecords>[1];

/** Returns an app whose account holds `records`, dated `TODAY` unless stated. Their unlocks are seen, so no overlay plays. */
export async function createAppWithRecords(
  records: RemoteRecords,
  options?: FakeAdapterOptions,
) {
  const app = await createTestApp(options);
  await addRemoteRecords(
    app.account,
    records.map(record => ({date: TODAY, ...record})),
  );
  return app;
}

/** Lets storage writes and in-memory requests finish, inside `act`. */
export function flushPromises() {
  return act(() => new Promise(resolve => setTimeout(resolve, 0)));
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', {name}));
  await flushPromises();
}

export async function openTab(name: string) {
  fireEvent.press((await screen.findAllByRole('button', {name})).at(-1)!);
  await flushPromises();
}

export async function pullToRefresh() {
  const control = screen.UNSAFE_getAllByType(RefreshControl).at(-1)!;
  await act(() => control.props.onRefresh());
}

export async function emitForeground({adapters}: Pick<TestApp, 'adapters'>) {
  act(() => adapters.lifecycle.emitForeground());
  await flushPromises();
}

export async function setOnline(
  {adapters}: Pick<TestApp, 'adapters'>,
  isOnline: boolean,
) {
  act(() => adapters.network.setOnline(isOnline));
  await flushPromises();
}
