import type {NetworkMonitor} from '../../src/platform/network/NetworkMonitor';

/** Reports connectivity only. Whether a request fails is up to the HTTP adapter. */
export class FakeNetworkMonitor implements NetworkMonitor {
  private isConnected = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  constructor(private readonly onChange?: () => void) {}

  isOnline(): boolean {
    return this.isConnected;
  }

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === this.isConnected) {
      return;
    }
    this.isConnected = isOnline;
    [...this.listeners].forEach(listener => listener(isOnline));
    this.onChange?.();
  }
}
