import type {AppLifecycle} from '../../src/platform/lifecycle/AppLifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly listeners = new Set<() => void>();

  subscribeToForeground(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitForeground(): void {
    [...this.listeners].forEach(listener => listener());
  }
}
