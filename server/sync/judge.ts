import { z } from "zod";
import { AppError } from "@/shared/api/error";
import { type Envelope, syncLimits } from "@/shared/sync/envelope";
import { fileIdsIn } from "@/shared/sync/file-ids";
import { checkFields, isKind, kinds } from "@/shared/sync/kinds";
import type { Outcome } from "@/shared/sync/routes";
import { isFromTheFuture, sameVersion, wins } from "@/shared/sync/version";

/** A record as the table holds it, with its fields still JSON. */
export interface Row extends Omit<Envelope, "fields"> {
  fields: string | null;
}

export interface Verdict {
  outcome: Outcome;
  /** The files that the record names, if the server holds it after this. */
  fileIds?: string[];
  /** What to store, unless the server keeps what it has. */
  change?: { row: Row; growth: number };
}

/** What a row takes in the table and its indexes, besides its fields. */
const ROW_BYTES = 300;

function sizeOf(row: Row | undefined): number {
  return row ? ROW_BYTES + Buffer.byteLength(row.fields ?? "") : 0;
}

export function toEnvelope({
  kind,
  id,
  updatedAt,
  writeId,
  fields,
}: Row): Envelope {
  return { kind, id, updatedAt, writeId, fields: fields && JSON.parse(fields) };
}

function isMalformed({ kind, fields }: Envelope): boolean {
  return fields !== null && isKind(kind) && !z.validate(kinds[kind], fields);
}

function refused(code: string): Verdict {
  return { outcome: { status: "refused", code } };
}

/** Decides what becomes of one pushed record. */
export function judge(
  pushed: Envelope,
  current: Row | undefined,
  { now, storedBytes }: { now: number; storedBytes: number },
): Verdict {
  if (sameVersion(pushed, current)) {
    return {
      outcome: { status: "saved" },
      fileIds: fileIdsIn(toEnvelope(current!).fields),
    };
  }
  if (current && !wins(pushed, current)) {
    return { outcome: { status: "stale", current: toEnvelope(current) } };
  }
  // Measured from the stored version too, so that it can be replaced after the server's own clock was ahead.
  if (
    isFromTheFuture(pushed.updatedAt, Math.max(now, current?.updatedAt ?? 0))
  ) {
    const version = current
      ? { updatedAt: current.updatedAt, writeId: current.writeId }
      : null;
    return { outcome: { status: "ahead", current: version } };
  }

  // Only the code is sent, and wording each fault of a large record would take seconds.
  if (isMalformed(pushed)) return refused("invalid_input");
  let fields;
  try {
    fields = pushed.fields && checkFields(pushed.kind, pushed.fields);
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return refused(error.code);
  }
  const row = { ...pushed, fields: fields && JSON.stringify(fields) };
  const growth = sizeOf(row) - sizeOf(current);
  if (growth > 0 && storedBytes + growth > syncLimits.accountBytes) {
    return refused("storage_full");
  }
  return {
    outcome: { status: "saved" },
    fileIds: fileIdsIn(fields),
    change: { row, growth },
  };
}
