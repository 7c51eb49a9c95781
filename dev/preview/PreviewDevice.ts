import axios, {AxiosError, type AxiosAdapter} from 'axios';
import type {PlatformAdapters} from '../../src/platform/PlatformAdapters';
import {
  createFakeAdapters,
  type FakeAdapters,
} from '../fakes/createFakeAdapters';
import {
  browserStorage,
  browserTokenStorage,
  downloadFile,
} from './browserAdapters';
import {
  applyDeviceState,
  DEVICE_STATE_KEY,
  readDeviceState,
  type DeviceState,
} from './deviceState';
import {sampleCreative} from './sampleCreative';

declare global {
  interface Window {
    /** The browser tests' handle on the simulated phone. */
    previewDevice: PreviewDevice;
  }
}

/** The simulated phone. Its state and its storage survive a reload. */
export class PreviewDevice extends EventTarget {
  readonly fakes: FakeAdapters;
  readonly adapters: PlatformAdapters;

  constructor(private readonly apiUrl: string) {
    super();
    const storedState = localStorage.getItem(DEVICE_STATE_KEY);
    this.fakes = createFakeAdapters({
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      bannerCreative: sampleCreative,
      issueIdToken: async request =>
        (await axios.post(`${apiUrl}/dev/id-token`, request)).data,
      onChange: () => this.publishState(),
    });
    applyDeviceState(this.fakes, JSON.parse(storedState ?? '{}'));
    this.adapters = {
      ...this.fakes,
      storage: browserStorage,
      tokenStorage: browserTokenStorage,
      fileExporter: {
        exportFile: downloadFile,
        deleteCachedFiles: () => this.fakes.fileExporter.deleteCachedFiles(),
      },
    };
    window.addEventListener('online', () => this.update({isOnline: true}));
    window.addEventListener('offline', () => this.update({isOnline: false}));
  }

  /** Fails every request while the simulated phone is offline. */
  readonly httpAdapter: AxiosAdapter = async config => {
    if (!this.fakes.network.isOnline()) {
      throw new AxiosError('isOnline is false', AxiosError.ERR_NETWORK, config);
    }
    return axios.getAdapter('xhr')(config);
  };

  getState(): DeviceState {
    return readDeviceState(this.fakes);
  }

  /** A change of `clockOffsetMs` moves the development server's clock too. */
  async update(changes: Partial<DeviceState>): Promise<void> {
    applyDeviceState(this.fakes, changes);
    this.publishState();
    if (changes.clockOffsetMs !== undefined) {
      await axios.put(`${this.apiUrl}/dev/clock`, {
        offsetMs: changes.clockOffsetMs,
      });
    }
  }

  private publishState(): void {
    localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(this.getState()));
    this.dispatchEvent(new Event('change'));
  }
}
