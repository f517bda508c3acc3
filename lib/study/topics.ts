import type { RecordStore, Write } from "@/lib/store/record-store";
import type { Day } from "@/shared/time/day";

export function finishWrites(
  topicIds: readonly string[],
  finished: boolean,
): Write[] {
  return topicIds.map((topicId) => ({
    kind: "topicProgress",
    id: topicId,
    fields: { topicId, finished },
  }));
}

/** Brings a topic ahead of its turn. One that was ticked is unfinished again. */
export function pullTopic(
  store: RecordStore,
  topicId: string,
  today: Day,
): Promise<void> {
  return store.put("topicProgress", topicId, {
    topicId,
    finished: false,
    pulledOn: today,
  });
}
