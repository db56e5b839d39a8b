export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Atomic: every entry is written, or none is. */
  setMany(entries: Record<string, string>): Promise<void>;
  /** Atomic too. */
  removeMany(keys: string[]): Promise<void>;
}
