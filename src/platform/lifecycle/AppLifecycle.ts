export interface AppLifecycle {
  /** Calls `listener` each time the app becomes active. Returns the unsubscribe function. */
  subscribeToForeground(listener: () => void): () => void;
}
