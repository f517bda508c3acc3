import { z } from "zod";
import { oncePer } from "@/server/once-per";
import type { Held } from "@/server/sync/held";
import { AppError } from "@/shared/api/error";
import { type Envelope, syncLimits } from "@/shared/sync/envelope";
import { fileIdsIn } from "@/shared/sync/file-ids";
import {
  checkFields,
  isKind,
  kinds,
  type KindSchema,
} from "@/shared/sync/kinds";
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
  change?: { row: Held; growth: number };
}

/** What a row takes in the table and its indexes, besides its fields. */
const ROW_BYTES = 300;

function sizeOf(row: Held | undefined): number {
  return row ? ROW_BYTES + row.fieldBytes : 0;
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

/** Ink is thousands of numbers, which a compiled schema checks many times faster. */
const compiled = oncePer((schema: KindSchema) => z.compile(schema));

function isMalformed({ kind, fields }: Envelope): boolean {
  return (
    fields !== null &&
    isKind(kind) &&
    !z.validate(compiled(kinds[kind]), fields)
  );
}

function refused(code: string): Verdict {
  return { outcome: { status: "refused", code } };
}

/** Decides what becomes of one pushed record. */
export function judge(
  pushed: Envelope,
  current: Held | undefined,
  { now, storedBytes }: { now: number; storedBytes: number },
): Verdict {
  if (sameVersion(pushed, current)) {
    return {
      outcome: { status: "saved" },
      fileIds: current!.fileIds ?? [],
    };
  }
  if (current && !wins(pushed, current)) {
    const { fields } = current;
    // The reply has no room for this winner. The device's next pull brings it, and ends the refusal.
    if (fields === undefined) return refused("too_large");
    return {
      outcome: { status: "stale", current: toEnvelope({ ...current, fields }) },
    };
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
    fields = pushed.fields && checkFields(pushed.kind, pushed.fields, compiled);
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return refused(error.code);
  }
  const json = fields && JSON.stringify(fields);
  const fileIds = fileIdsIn(fields);
  const row = {
    ...pushed,
    fields: json,
    fieldBytes: Buffer.byteLength(json ?? ""),
    fileIds: fileIds.length > 0 ? fileIds : null,
  };
  const growth = sizeOf(row) - sizeOf(current);
  if (growth > 0 && storedBytes + growth > syncLimits.accountBytes) {
    return refused("storage_full");
  }
  return {
    outcome: { status: "saved" },
    fileIds,
    change: { row, growth },
  };
}
