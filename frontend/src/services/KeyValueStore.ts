export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  /** Values in the order of their keys; null for one that was never written. */
  read(keys: readonly string[]): Promise<(string | null)[]>;
  write(entries: readonly (readonly [key: string, value: string])[]): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
}
