import type { Change, KeyValueStorage } from "@/lib/store/key-value";
import type { Replica } from "@/lib/store/replica";

const CACHE = "c/";

/** Text that belongs to the account but stays on this device, such as drafts. */
export class AccountCache {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly replica: Replica,
  ) {}

  async get(key: string): Promise<string | null> {
    const [value] = await this.getMany([key]);
    return value ?? null;
  }

  getMany(keys: string[]): Promise<(string | null)[]> {
    return this.replica.whenOpen(() =>
      this.storage.get(keys.map((key) => CACHE + key)),
    );
  }

  set(key: string, value: string | null): Promise<void> {
    return this.setMany([[key, value]]);
  }

  setMany(changes: Change[]): Promise<void> {
    return this.replica.whenOpen(() =>
      this.storage.update([], () =>
        changes.map(([key, value]) => [CACHE + key, value]),
      ),
    );
  }
}
