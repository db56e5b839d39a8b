export interface Lifecycle {
  isInForeground(): boolean;
  /** Returns the function that unsubscribes. */
  onChange(listener: (inForeground: boolean) => void): () => void;
}
