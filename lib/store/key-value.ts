/** A key and its new value; null removes the key. */
export type Change = [key: string, value: string | null];

/** One account's part of the device's storage. */
export interface KeyValueStorage {
  get(keys: string[]): Promise<(string | null)[]>;
  /** Every key that starts with the prefix, with its value. A prefix ends in "/" or "~". */
  scan(prefix: string): Promise<[key: string, value: string][]>;
  /** Reads the keys and applies what `decide` returns, with no other write in between. */
  update(
    keys: string[],
    decide: (values: (string | null)[]) => Change[],
  ): Promise<void>;
  clear(): Promise<void>;
  /** Reports keys that another browser tab changed. Returns a function that stops it. */
  watch?(listener: (keys: string[]) => void): (() => void) | undefined;
}
