import { WHOLE } from "@/shared/mistakes/picture";
import {
  EMPTY_CROP,
  type MistakeAttempt,
  type MistakeCrop,
  type MistakeItem,
} from "@/shared/mistakes/records";
import { type Schedule, scheduleOf } from "@/shared/mistakes/schedule";
import { type Day, localDay } from "@/shared/time/day";

type WithId<Fields> = Fields & { id: string };

export type ResolvedItem = WithId<MistakeItem & MistakeCrop>;

/** An item with its crop, its attempts (oldest first) and its schedule. */
export interface Mistake extends ResolvedItem, Schedule {
  attempts: readonly WithId<MistakeAttempt>[];
}

export interface MistakeRecords {
  items: readonly WithId<MistakeItem>[];
  crops: readonly WithId<MistakeCrop>[];
  attempts: readonly WithId<MistakeAttempt>[];
}

/** The item, with the page's facts wherever the student has said nothing. */
export function resolveItem<Item extends MistakeItem>(
  item: Item,
  stored: MistakeCrop | null | undefined,
): Item & MistakeCrop {
  const crop = stored ?? cropOfImage(item.imagePath);
  const chosen = item.subjectId !== null || item.topicId !== null;
  const { subjectId, topicId } = chosen ? item : crop;
  const imagePath = crop.pictures.at(-1)?.fileId ?? item.imagePath;
  return Object.assign({}, crop, item, { subjectId, topicId, imagePath });
}

export function toMistake(
  item: WithId<MistakeItem>,
  crop: MistakeCrop | null | undefined,
  tries: readonly WithId<MistakeAttempt>[],
  examDate: Day | null,
): Mistake {
  const added = localDay(item.createdAt);
  // Earlier attempts belong to a deleted item that had the same question.
  const attempts = tries
    .filter(({ day }) => day >= added)
    .sort((a, b) => (a.at < b.at ? -1 : 1));
  return Object.assign(
    resolveItem(item, crop),
    scheduleOf(added, attempts, examDate),
    { attempts },
  );
}

/** Every mistake, newest first; those added together keep the order of their numbers. */
export function joinMistakes(
  { items, crops, attempts }: MistakeRecords,
  examDate: Day | null,
  build: typeof toMistake = toMistake,
): Mistake[] {
  const cropOf = new Map(crops.map((crop) => [crop.id, crop]));
  const attemptsOf = new Map<string, WithId<MistakeAttempt>[]>();
  for (const attempt of attempts) {
    const earlier = attemptsOf.get(attempt.itemId);
    if (earlier) earlier.push(attempt);
    else attemptsOf.set(attempt.itemId, [attempt]);
  }
  return items
    .map((item) =>
      build(item, cropOf.get(item.id), attemptsOf.get(item.id) ?? [], examDate),
    )
    .sort(newestFirst);
}

function newestFirst(a: Mistake, b: Mistake): number {
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? 1 : -1;
  const byNumber = (a.questionNumber ?? 0) - (b.questionNumber ?? 0);
  return byNumber || (a.id < b.id ? -1 : 1);
}

function cropOfImage(fileId: string): MistakeCrop {
  const picture = { sheet: fileId, box: WHOLE, aspect: 4 / 3, fileId };
  return { ...EMPTY_CROP, pictures: fileId ? [picture] : [] };
}
