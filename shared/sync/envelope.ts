import { versionSchema } from "@/shared/sync/version";
import { z } from "@/shared/zod";

export const syncLimits = {
  /** Characters of JSON in one record. Android cannot read back a row over 2 MB. */
  recordLength: 256_000,
  /** A push or pull takes no further record once it has this many characters of JSON. */
  batchLength: 400_000,
  /** A full batch and one more record, at three bytes a character. */
  pushBytes: 2_000_000,
  pushRecords: 500,
  pullRecords: 2000,
  /** Of records on the server, tombstones included. Files have a limit of their own. */
  accountBytes: 500_000_000,
};

export const recordIdSchema = z.string().regex(/^[\w.:~-]{1,200}$/);

/** A record as it travels. The kind is open, so that a release can carry kinds it does not know. */
export const envelopeSchema = versionSchema.extend({
  kind: z.string().regex(/^[a-zA-Z]{1,40}$/),
  id: recordIdSchema,
  /** Null is a tombstone. */
  fields: z.record(z.string(), z.unknown()).nullable(),
});
export type Envelope = z.infer<typeof envelopeSchema>;
