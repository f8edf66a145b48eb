export interface Connectivity {
  /** Calls `listener` with the current state, then on each change. Returns the function that removes the listener. */
  addListener(listener: (isOnline: boolean) => void): () => void;
}
