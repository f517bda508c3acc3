import type { Envelope } from "@/shared/sync/envelope";
import type { Version } from "@/shared/sync/version";

export interface Pending {
  /** The device's own clock at the write, from which a wrong `updatedAt` can be worked out again. */
  deviceTime: number;
  /** `updatedAt` of the server's version that was edited; 0 for a new record. */
  base: number;
  /** `updatedAt` of the unconfirmed edit that it replaced, which may yet reach the server. */
  after?: number;
  /** The code with which the server refused it. It is set aside until the student acts. */
  refused?: string;
}

/** A record as the device stores it. */
export interface Entry extends Version {
  fields: Envelope["fields"];
  /** Present until the server has this version. */
  pending?: Pending;
}

/** A write that has not yet met the stored version it replaces. */
export interface Draft {
  fields: Envelope["fields"];
  updatedAt: number;
  deviceTime: number;
}

const SERIES_LENGTH = 8;

/**
 * An edit is always dated after the version it replaces, whatever the clock says.
 * Edits that follow one another unconfirmed are a series, and their write ids begin alike.
 */
export function stamp(
  draft: Draft,
  previous: Entry | undefined,
  randomId: string,
): Entry {
  const series = previous?.pending ? previous.writeId : randomId;
  return {
    updatedAt: Math.max(draft.updatedAt, (previous?.updatedAt ?? 0) + 1),
    writeId: series.slice(0, SERIES_LENGTH) + randomId.slice(-SERIES_LENGTH),
    fields: draft.fields,
    pending: {
      deviceTime: draft.deviceTime,
      base: previous?.pending?.base ?? previous?.updatedAt ?? 0,
      ...(previous?.pending && { after: previous.updatedAt }),
    },
  };
}

/** Whether the student had `version` before them when they made this pending edit. */
export function follows(entry: Entry, version: Version): boolean {
  return (
    version.updatedAt <= (entry.pending?.base ?? 0) ||
    version.writeId.startsWith(entry.writeId.slice(0, SERIES_LENGTH))
  );
}

export function confirmed({ updatedAt, writeId, fields }: Entry): Entry {
  return { updatedAt, writeId, fields };
}
