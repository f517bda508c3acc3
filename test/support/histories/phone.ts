import { createHash } from "node:crypto";
import { setImmediate as settled } from "node:timers/promises";
import type { Account, Device } from "@/lib/sync/account";
import { AppError } from "@/shared/api/error";
import type { Envelope } from "@/shared/sync/envelope";
import {
  memoryAccount,
  memoryFolder,
  MemoryStorage,
  offline,
} from "@/test/support/device";
import type { Backend } from "@/test/support/histories/backend";

/** A device whose network, clock, disk and life are in the hands of a history. */
export class Phone {
  account: Account;
  isOnline = true;
  hasSession = true;
  /** Whether it has heard the server's time since its clock last jumped. */
  knowsTheTime = false;
  readonly disk = new MemoryStorage();
  readonly pushes: Envelope[][] = [];
  private readonly folder = memoryFolder();
  /** Requests and replies on their way. Each waits to be told whether it arrives. */
  private inFlight: ((arrives: boolean) => void)[] = [];
  private serving: Promise<unknown> | undefined;
  private writesLeft = Infinity;
  private ids = 0;

  constructor(
    readonly name: string,
    private readonly backend: Backend,
    private clockError = 0,
  ) {
    this.account = this.launch();
  }

  setClockError(clockError: number) {
    this.clockError = clockError;
    this.knowsTheTime = false;
  }

  async deliver(arrives: boolean) {
    if (this.inFlight.length === 0) void this.account.sync.run();
    await this.moveOneMessage(arrives);
  }

  /** Syncs to the end with nothing lost or delayed. */
  async sync() {
    while (this.inFlight.length > 0) await this.moveOneMessage(true);
    let isDone = false;
    void this.account.sync.run().then(() => (isDone = true));
    for (let messages = 0; !isDone; messages++) {
      if (messages > 1000) throw new Error(`${this.name} never stops syncing`);
      await this.moveOneMessage(true);
    }
    this.knowsTheTime ||= this.account.status.getState().problem === null;
  }

  async restart(afterWrites: number) {
    // What a full disk holds only in memory was never reported as saved, so it is given room first.
    this.disk.isFull = false;
    await this.account.store.write([]);
    this.writesLeft = afterWrites;
    await this.moveOneMessage(true);
    this.inFlight = [];
    this.writesLeft = Infinity;
    this.account = this.launch();
    void this.account.sync.run();
    await settled();
  }

  private async moveOneMessage(arrives: boolean) {
    await settled();
    this.inFlight.shift()?.(arrives);
    await settled();
    await this.serving;
    await settled();
  }

  private async travel() {
    const arrives = await new Promise((resolve) => this.inFlight.push(resolve));
    if (!arrives || !this.isOnline) await offline();
  }

  private async call<Reply>(serve: () => Promise<Reply>): Promise<Reply> {
    await this.travel();
    if (!this.hasSession)
      throw new AppError(401, "unauthorized", "Sign in first.");
    const reply = await (this.serving = serve());
    await this.travel();
    return reply;
  }

  private launch(): Account {
    const { disk, backend } = this;
    const server = backend.transport;
    const storage: Device["storage"] = {
      get: (keys) => disk.get(keys),
      scan: (prefix) => disk.scan(prefix),
      clear: () => disk.clear(),
      update: (keys, decide) =>
        this.writesLeft-- > 0
          ? disk.update(keys, decide)
          : new Promise(() => {}),
    };
    return memoryAccount({
      storage,
      folder: this.folder,
      now: () => backend.now + this.clockError,
      newId: () =>
        createHash("md5").update(`${this.name}${this.ids++}`).digest("hex"),
      transport: {
        push: (records) => {
          this.pushes.push(records);
          return this.call(() => server.push(records));
        },
        pull: (query) => this.call(() => server.pull(query)),
        upload: (id, source) => this.call(() => server.upload(id, source)),
        download: server.download,
      },
    });
  }
}
