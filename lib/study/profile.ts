import { getCalendars } from "expo-localization";
import type { RecordStore } from "@/lib/store/record-store";
import { finishWrites } from "@/lib/study/topics";
import type { ExamSettings } from "@/shared/study/forms";
import { PROFILE_ID } from "@/shared/study/ids";

/** One write, so that the first plan is not built before the finished topics are known. */
export function saveProfile(
  store: RecordStore,
  settings: ExamSettings,
  finishedIds: readonly string[] = [],
): Promise<void> {
  const timezone = getCalendars()[0].timeZone ?? undefined;
  return store.write([
    ...finishWrites(finishedIds, true),
    { kind: "profile", id: PROFILE_ID, fields: { ...settings, timezone } },
  ]);
}
