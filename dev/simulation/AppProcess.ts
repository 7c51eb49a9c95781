import type {KeyValueStorage} from '../../src/platform/storage/KeyValueStorage';
import type {TokenStorage} from '../../src/platform/storage/TokenStorage';
import {createServices, type Services} from '../../src/services/createServices';
import type {CancelTimer} from '../../src/services/Scheduler';
import type {FakeAdapters} from '../fakes/createFakeAdapters';
import {FakeAppLifecycle} from '../fakes/FakeAppLifecycle';
import {FakeNetworkMonitor} from '../fakes/FakeNetworkMonitor';
import {type Connection, createNetworkAdapter} from './createNetworkAdapter';
import type {World} from './World';

/** Constant, so that storage calls complete in order, as they do on a phone. */
const STORAGE_LATENCY_MS = 5;

/** One launch of the app's real services. After `kill`, none of its timers or I/O calls completes. */
export class AppProcess implements Connection {
  readonly services: Services;
  readonly lifecycle = new FakeAppLifecycle();
  readonly network = new FakeNetworkMonitor();
  isAlive = true;

  constructor(
    private readonly world: World,
    readonly deviceName: string,
    adapters: FakeAdapters,
  ) {
    this.services = createServices({
      adapters: {
        ...adapters,
        lifecycle: this.lifecycle,
        network: this.network,
        storage: this.wrapStorage(adapters.storage),
        tokenStorage: this.wrapTokenStorage(adapters.tokenStorage),
      },
      apiUrl: world.server.url,
      formatUnlockNotification: achievementId => ({
        title: achievementId,
        body: '',
      }),
      httpAdapter: createNetworkAdapter(world, this),
      scheduler: this,
      getRandom: world.random.getFraction,
    });
  }

  isOnline(): boolean {
    return this.network.isOnline();
  }

  schedule(callback: () => unknown, delayMs: number): CancelTimer {
    return this.world.queue.schedule(() => this.isAlive && callback(), delayMs);
  }

  kill(): void {
    this.isAlive = false;
  }

  private wrapStorage(storage: KeyValueStorage): KeyValueStorage {
    return {
      getAllKeys: () => this.runRead(() => storage.getAllKeys()),
      getMany: keys => this.runRead(() => storage.getMany(keys)),
      setMany: entries => this.runWrite(() => storage.setMany(entries)),
      removeMany: keys => this.runWrite(() => storage.removeMany(keys)),
    };
  }

  private wrapTokenStorage(storage: TokenStorage): TokenStorage {
    return {
      getToken: () => this.runRead(() => storage.getToken()),
      setToken: token => this.runWrite(() => storage.setToken(token)),
      clearToken: () => this.runWrite(() => storage.clearToken()),
    };
  }

  private async runRead<Result>(read: () => Promise<Result>): Promise<Result> {
    await this.startStorageCall();
    return read();
  }

  /** The process can be killed just before the write, or after it but before the app learns of it. */
  private async runWrite(write: () => Promise<void>): Promise<void> {
    this.drawKill('before');
    await this.startStorageCall();
    await write();
    this.drawKill('after');
    await this.waitForStorage();
  }

  private async startStorageCall(): Promise<void> {
    await this.waitForStorage();
    if (this.world.drawFault('storageError')) {
      this.world.logEvent(this.deviceName, 'storageError');
      throw new Error('Injected storage error');
    }
  }

  private waitForStorage(): Promise<void> {
    return new Promise(resolve => this.schedule(resolve, STORAGE_LATENCY_MS));
  }

  private drawKill(position: 'before' | 'after'): void {
    if (this.isAlive && this.world.drawFault('killAtWrite')) {
      this.world.logEvent(this.deviceName, 'killAtWrite', position);
      this.kill();
    }
  }
}
