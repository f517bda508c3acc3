import assert from "node:assert/strict";
import { withPacks } from "@/lib/store/packs";
import type { Write } from "@/lib/store/record-store";
import type { Database } from "@/server/database/database";
import { fileIdsIn } from "@/shared/sync/file-ids";
import type { Kind } from "@/shared/sync/kinds";
import { type Backend, openBackend } from "@/test/support/histories/backend";
import { contentOf, Ledger } from "@/test/support/histories/ledger";
import { Phone } from "@/test/support/histories/phone";
import type { History, Step } from "@/test/support/histories/steps";
import {
  sampleCrop,
  sampleInk,
  sampleMistake,
  sampleMock,
} from "@/test/support/sample-records";

const STEP_MS = 10_000;

/** Content that no other step writes. */
const contentFor = {
  mistakeItem: (step: number) => sampleMistake(`note ${step}`),
  mistakeCrop: (step: number) => sampleCrop(`crop-${step}`),
  mockExam: (step: number) => ({
    ...sampleMock(),
    createdAt: new Date(step).toISOString(),
  }),
  studyLog: (step: number) => ({ date: "2027-01-04", minutes: step + 1 }),
};

class World {
  private readonly ledger = new Ledger();
  private readonly phones: Phone[];

  constructor(
    private readonly backend: Backend,
    clockErrors: number[],
  ) {
    this.phones = clockErrors.map(
      (error, index) => new Phone(`phone${index}`, backend, error),
    );
  }

  async syncAll() {
    for (const phone of this.phones) {
      phone.isOnline = phone.hasSession = true;
      phone.disk.isFull = false;
      await phone.sync();
    }
  }

  async take(step: Step, number: number): Promise<unknown> {
    const phone = this.phones[step.device]!;
    this.backend.now += STEP_MS;
    switch (step.type) {
      case "edit":
        return this.write(
          phone,
          step.kind,
          step.id,
          contentFor[step.kind](number),
        );
      case "add":
        return this.write(
          phone,
          step.kind,
          `new${number}`,
          contentFor[step.kind](number),
        );
      case "delete":
        return this.write(phone, step.kind, step.id, null);
      case "draw": {
        const id = `page~${phone.name}`;
        const drawn =
          this.ledger.records.get(`inkBatch/${id}`)?.acts.length ?? 0;
        const batch = await phone.account.store.get("inkBatch", id);
        assert.equal(batch?.strokes.length ?? 0, drawn, "a stroke was lost");
        return this.write(phone, "inkBatch", id, sampleInk(drawn + 1));
      }
      case "deliver":
        return phone.deliver(step.fate === "arrives");
      case "repeat": {
        const records = phone.pushes[step.which % phone.pushes.length];
        return records && this.backend.transport.push(records);
      }
      case "sync":
        return phone.sync();
      case "connection":
        return (phone.isOnline = step.isOnline);
      case "session":
        return (phone.hasSession = step.isValid);
      case "disk":
        return (phone.disk.isFull = step.isFull);
      case "clock":
        return phone.setClockError(step.clockError);
      case "restart":
        return phone.restart(step.writes);
    }
  }

  async check() {
    const newcomer = new Phone("newcomer", this.backend);
    await newcomer.sync();
    const stored = async (phone: Phone) =>
      new Map(await withPacks(phone.disk).scan("r/"));
    for (const phone of this.phones) {
      const { pending, problem } = phone.account.status.getState();
      assert.deepEqual({ pending, problem }, { pending: 0, problem: null });
      assert.deepEqual(await stored(phone), await stored(newcomer));
    }
    for (const [name, { kind, id }] of this.ledger.records) {
      const record = await newcomer.account.store.get(kind, id);
      this.ledger.check(name, contentOf(kind, record));
      for (const phone of this.phones) {
        assert.deepEqual(await phone.account.store.get(kind, id), record);
      }
      for (const fileId of fileIdsIn(record)) {
        assert.deepEqual(
          await newcomer.account.files.bytes(fileId),
          Buffer.from(fileId),
        );
      }
    }
  }

  private async write(
    phone: Phone,
    kind: Kind,
    id: string,
    fields: object | null,
  ) {
    const { store, files } = phone.account;
    for (const fileId of fileIdsIn(fields)) {
      const saving = files.save(fileId, {
        bytes: Buffer.from(fileId),
        type: "image/jpeg",
      });
      if (phone.disk.isFull)
        return assert.rejects(saving, { code: "device_full" });
      await saving;
    }
    this.ledger.note(kind, id, {
      saw: contentOf(kind, await store.get(kind, id)),
      wrote: contentOf(kind, fields),
      knewTheTime: phone.knowsTheTime,
    });
    const saving = store.write([{ kind, id, fields } as Write]);
    await (phone.disk.isFull
      ? assert.rejects(saving, { code: "device_full" })
      : saving);
  }
}

/** Plays a history on three devices, lets them sync, and throws if anything differs, was lost or came back. */
export async function play(
  db: Database,
  { clockErrors, steps }: History,
): Promise<void> {
  const backend = await openBackend(db);
  const world = new World(backend, clockErrors);
  await world.syncAll();
  for (const [number, step] of steps.entries()) await world.take(step, number);
  await world.syncAll();
  await world.syncAll();
  await world.check();
  await backend.removeAccount();
}
