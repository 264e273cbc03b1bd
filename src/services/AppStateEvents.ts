export interface AppStateEvents {
  /** Calls `listener` whenever the app returns to the foreground. Returns the unsubscribe function. */
  onForeground(listener: () => void): () => void;
}
