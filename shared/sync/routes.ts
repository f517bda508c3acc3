import type { Route } from "@/shared/api/route";
import { envelopeSchema, syncLimits } from "@/shared/sync/envelope";
import { stageSchema } from "@/shared/sync/stages";
import { versionSchema } from "@/shared/sync/version";
import { z } from "@/shared/zod";

const revision = z.coerce.number<number>().int().min(0);

const outcomeSchema = z.discriminatedUnion("status", [
  z.object({ status: z.literal("saved") }),
  /** The server holds a later version. */
  z.object({ status: z.literal("stale"), current: envelopeSchema }),
  /** Dated in the future. The device corrects the date and sends it again. */
  z.object({ status: z.literal("ahead"), current: versionSchema.nullable() }),
  z.object({ status: z.literal("refused"), code: z.string() }),
]);
export type Outcome = z.infer<typeof outcomeSchema>;

const pushReplySchema = z.object({
  /** One for each record sent, in order. */
  outcomes: z.array(outcomeSchema),
  /** Files that the records name and the server does not have. */
  missingFileIds: z.array(z.string()),
  revisionBefore: z.int(),
  revision: z.int(),
  serverTime: z.int(),
});
export type PushReply = z.infer<typeof pushReplySchema>;

const pullQuerySchema = z.object({
  after: revision,
  upTo: revision.optional(),
  stage: stageSchema.optional(),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

const pullReplySchema = z.object({
  records: z.array(envelopeSchema),
  /** The `after` of the next page; null on the last. */
  next: z.int().nullable(),
  /** The account's latest revision. */
  revision: z.int(),
  serverTime: z.int(),
});
export type PullReply = z.infer<typeof pullReplySchema>;

export const syncRoutes = {
  push: {
    method: "POST",
    path: "/sync",
    summary: "Store a batch of records; the last write wins for each",
    access: "student",
    body: z.object({
      records: z.array(envelopeSchema).max(syncLimits.pushRecords),
    }),
    reply: pushReplySchema,
  },
  pull: {
    method: "GET",
    path: "/sync",
    summary: "Records changed since a revision, oldest first",
    access: "student",
    query: pullQuerySchema,
    reply: pullReplySchema,
  },
} satisfies Record<string, Route>;
