export interface Network {
  /** Asks the system only: it makes no request. */
  isOffline(): Promise<boolean>;
}
