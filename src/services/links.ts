export interface Links {
  /** The link that launched the app, if one did. */
  initial(): Promise<string | null>;
  /** Links opened while the app runs. Returns the function that unsubscribes. */
  onOpen(listener: (url: string) => void): () => void;
  /** For hosts whose router is handed a path with the fragment cut off. */
  restoreFragment?(path: string): string;
}
