import assert from "node:assert/strict";
import { checkFields, type Kind } from "@/shared/sync/kinds";

interface Act {
  /** The record's content before and after, as its author saw it; null is absent. */
  saw: string | null;
  wrote: string | null;
  knewTheTime: boolean;
}

export function contentOf(kind: Kind, record: object | null): string | null {
  return record && JSON.stringify(checkFields(kind, record));
}

/**
 * What students did, in true order, and so what they may expect to find. It knows nothing
 * of versions. No two acts write the same content, so content tells which act survived.
 */
export class Ledger {
  readonly records = new Map<string, { kind: Kind; id: string; acts: Act[] }>();

  note(kind: Kind, id: string, act: Act) {
    const name = `${kind}/${id}`;
    const acts = [...(this.records.get(name)?.acts ?? []), act];
    this.records.set(name, { kind, id, acts });
  }

  check(name: string, found: string | null) {
    const { acts } = this.records.get(name)!;
    if (acts.every(({ knewTheTime }) => knewTheTime)) {
      assert.equal(
        found,
        acts.at(-1)!.wrote,
        `${name} is not as it was last written`,
      );
    }
    // A clock that jumped unnoticed can misorder concurrent acts, but no more than that.
    assert.ok(
      acts.some(({ wrote }) => wrote === found),
      `${name} was lost`,
    );
    assert.ok(
      found === null || acts.every(({ saw }) => saw !== found),
      `${name} came back after it was edited or deleted`,
    );
  }
}
