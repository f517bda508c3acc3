import type { Clock } from "@/lib/store/clock";
import { confirmed } from "@/lib/store/entry";
import { parseKey, recordKey } from "@/lib/store/keys";
import type { Replica } from "@/lib/store/replica";
import { settle } from "@/lib/sync/settle";
import { type Envelope, syncLimits } from "@/shared/sync/envelope";
import type { PushReply } from "@/shared/sync/routes";

/** Entries read at a time, so that a long queue of ink is never in memory at once. */
const READ_STEP = 50;

/** As many waiting records as fit one request. */
export async function nextBatch(replica: Replica): Promise<Envelope[]> {
  const { waiting } = replica.outbox.getState();
  const batch: Envelope[] = [];
  let length = 0;
  for (let start = 0; start < waiting.length; start += READ_STEP) {
    const entries = await replica.read(waiting.slice(start, start + READ_STEP));
    for (const [key, entry] of entries) {
      if (!entry.pending || entry.pending.refused) continue;
      const envelope = { ...parseKey(key), ...confirmed(entry) };
      batch.push(envelope);
      length += JSON.stringify(envelope).length;
      const isFull =
        length >= syncLimits.batchLength ||
        batch.length === syncLimits.pushRecords;
      if (isFull) return batch;
    }
  }
  return batch;
}

export function settleBatch(
  replica: Replica,
  clock: Clock,
  batch: Envelope[],
  { outcomes, serverTime }: PushReply,
): Promise<void> {
  const clockOffset = clock.offset;
  const answers = new Map(
    batch.map((sent, index) => [
      recordKey(sent.kind, sent.id),
      { sent, outcome: outcomes[index]!, serverTime, clockOffset },
    ]),
  );
  return replica.revise(
    [...answers.keys()],
    (entry, key) => settle(entry, answers.get(key)!),
    { keep: true },
  );
}
