export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. Returns the unsubscribe function. */
  onChange(listener: (isOnline: boolean) => void): () => void;
}
