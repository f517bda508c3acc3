import { randomUUID } from "node:crypto";
import type { Database } from "@/server/database/database";
import { type Handler, implement } from "@/server/http/implement";
import { currentRows, nameOf } from "@/server/sync/held";
import { pushRecords } from "@/server/sync/push";
import { syncRate } from "@/server/sync/rate";
import { readRecord } from "@/server/sync/read";
import { AppError } from "@/shared/api/error";
import { fileError } from "@/shared/files/errors";
import { PROFILE_ID } from "@/shared/study/ids";
import { type Envelope, syncLimits } from "@/shared/sync/envelope";
import {
  checkFields,
  checkId,
  type Kind,
  type Stored,
} from "@/shared/sync/kinds";
import type { Identity, RecordRoutes } from "@/shared/sync/record-routes";
import { isFromTheFuture } from "@/shared/sync/version";

export interface Target {
  db: Database;
  userId: string;
  id: string;
  now: number;
}

interface Write {
  kind: Kind;
  id: string;
  fields: object | null;
}

/** How a record of the API maps onto the smaller records that are synced. */
export interface Document<K extends Kind, Given, Shown> {
  kind: K;
  routes: RecordRoutes<Given, Shown>;
  show(
    record: Stored<K>,
    target: Target,
  ): Promise<NoInfer<Shown> & { updatedAt: number }>;
  /** Without it, the given fields are laid over the stored ones. */
  split?(
    given: Partial<NoInfer<Given>>,
    stored: Stored<K> | null,
    target: Target,
  ): Promise<Write[]>;
}

export function documentHandlers<K extends Kind, Given, Shown>(
  db: Database,
  { kind, routes, show, split }: Document<K, Given, Shown>,
): Handler[] {
  function targetOf({
    user,
    params,
  }: {
    user: { id: string } | null;
    params?: unknown;
  }): Target {
    const id = (params as { id: string } | undefined)?.id ?? PROFILE_ID;
    return { db, userId: user!.id, id, now: Date.now() };
  }

  async function read(target: Target): Promise<Shown & Identity> {
    const { db, userId, id } = target;
    const stored = await readRecord(db, userId, kind, id);
    if (!stored)
      throw new AppError(404, "not_found", `There is no such ${kind}.`);
    const shown = await show(stored, target);
    return {
      ...shown,
      id,
      userId,
      updatedAt: new Date(shown.updatedAt).toISOString(),
    };
  }

  async function envelopesFor(
    { updatedAt, ...given }: Partial<Given> & { updatedAt?: string },
    target: Target,
  ): Promise<Envelope[]> {
    const { db, userId, id, now } = target;
    const stored = await readRecord(db, userId, kind, id);
    const writes = split
      ? await split(given as Partial<Given>, stored, target)
      : [{ kind, id, fields: { ...stored, ...given } }];
    const current = await currentRows(db, userId, writes);
    const storedAt = (write: Pick<Write, "kind" | "id">): number =>
      current.get(nameOf(write))?.updatedAt ?? 0;
    const madeAt = updatedAt ? Date.parse(updatedAt) : Infinity;
    const datedAt = isFromTheFuture(madeAt, now) ? now : madeAt;

    const envelopes = writes.map((write) => ({
      kind: write.kind,
      id: checkId(write.id),
      fields: write.fields && checkFields(write.kind, write.fields),
      updatedAt: Math.max(datedAt, storedAt(write) + 1),
      writeId: randomUUID(),
    }));
    // An equal date is a record that was read, changed and sent back.
    const latest = stored
      ? (await show(stored, target)).updatedAt
      : storedAt({ kind, id });
    return madeAt < latest ? [] : envelopes;
  }

  return [
    implement(routes.get, (call) => read(targetOf(call)), {
      localRate: syncRate,
    }),
    implement(
      routes.put,
      (call) =>
        db.transaction(async (tx) => {
          const target = { ...targetOf(call), db: tx };
          const { outcomes } = await pushRecords(
            tx,
            target.userId,
            target.now,
            (locked) => envelopesFor(call.body, { ...target, db: locked }),
          );
          if (outcomes.some(({ status }) => status === "refused")) {
            throw fileError("storage_full");
          }
          return read(target);
        }),
      { bodyBytes: syncLimits.pushBytes, localRate: syncRate },
    ),
  ];
}
