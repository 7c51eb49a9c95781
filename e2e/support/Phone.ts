import type {Locator, Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import {createFakeAdapters} from '../../dev/fakes/createFakeAdapters';
import {TOKEN_KEY} from '../../dev/preview/browserAdapters';
import {
  DEVICE_STATE_KEY,
  type DeviceState,
} from '../../dev/preview/deviceState';
import type {Credentials} from '../../dev/sampleData/SampleAccount';
import type {common} from '../../src/i18n/en/common';
import {createServices} from '../../src/services/createServices';

export interface LaunchOptions {
  /** Starts signed in, as a new device that has downloaded nothing yet. */
  credentials?: Credentials;
  /** Defaults to true with `credentials`, and to false without. */
  isPrimerShown?: boolean;
  deviceState?: Partial<DeviceState>;
}

/** The preview in one browser context, which stands for one phone. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly apiUrl: string,
    private readonly t: TFunction,
  ) {}

  async launch({
    credentials,
    isPrimerShown = Boolean(credentials),
    deviceState = {},
  }: LaunchOptions = {}): Promise<void> {
    const {entries, token} = await this.createStoredState(
      credentials,
      isPrimerShown,
    );
    const localEntries = {
      [DEVICE_STATE_KEY]: JSON.stringify(deviceState),
      ...(token && {[TOKEN_KEY]: token}),
    };
    // Any static file gives access to the preview's origin without starting the app.
    await this.page.goto(`${process.env.PREVIEW_URL}/preview.css`);
    await this.page.evaluate(writeBrowserStorage, {entries, localEntries});
    await this.restart();
  }

  /** Starts the app again, with the storage and the device state that it left. */
  async restart(): Promise<void> {
    await this.page.goto(`${process.env.PREVIEW_URL}/?api=${this.apiUrl}`);
    await this.page.waitForFunction(() => 'previewDevice' in window);
  }

  async setDeviceState(changes: Partial<DeviceState>): Promise<void> {
    await this.page.evaluate(
      values => window.previewDevice.update(values),
      changes,
    );
  }

  async emitForeground(): Promise<void> {
    await this.page.evaluate(() =>
      window.previewDevice.fakes.lifecycle.emitForeground(),
    );
  }

  listNotifications(): Promise<{title: string; body: string}[]> {
    return this.page.evaluate(
      () => window.previewDevice.fakes.notifier.shownNotifications,
    );
  }

  async openTab(tab: keyof typeof common.tabs): Promise<void> {
    const name = this.t(`common.tabs.${tab}`);
    await this.page
      .getByRole('tablist')
      .last()
      .getByRole('tab', {name, exact: true})
      .click();
  }

  /** A string matches the whole accessible name. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', {name, exact: true});
  }

  getTextbox(name: string | RegExp): Locator {
    return this.page.getByLabel(name, {exact: true}).filter({visible: true});
  }

  /** Ignores the screens that stay mounted behind the current one. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, {exact: true})
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({visible: true});
  }

  /** Signs in with the app's own services, so that the stored format is never restated here. */
  private async createStoredState(
    credentials: Credentials | undefined,
    isPrimerShown: boolean,
  ) {
    const adapters = createFakeAdapters();
    adapters.network.setOnline(false);
    const services = createServices({
      adapters,
      apiUrl: this.apiUrl,
      formatUnlockNotification: () => ({title: '', body: ''}),
    });
    await services.start();
    await services.preferences.update({isPrimerShown});
    if (credentials) {
      await services.auth.signIn(credentials);
    }
    await services.stop();
    return {
      entries: [...adapters.storage.entries],
      token: adapters.tokenStorage.token,
    };
  }
}

/** Runs in the browser. The database and store names are those of idb-keyval. */
function writeBrowserStorage({
  entries,
  localEntries,
}: {
  entries: [string, string][];
  localEntries: Record<string, string>;
}): Promise<unknown> {
  Object.assign(localStorage, localEntries);
  const request = indexedDB.open('keyval-store');
  request.onupgradeneeded = () => {
    const store = request.result.createObjectStore('keyval');
    entries.forEach(([key, value]) => store.put(value, key));
  };
  return new Promise(
    resolve => (request.onsuccess = () => resolve(request.result.close())),
  );
}
