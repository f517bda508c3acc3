import type { MistakeRecords } from "@/shared/mistakes/mistake";

type Item = MistakeRecords["items"][number];

const choices = [
  "subjectId",
  "topicId",
  "note",
  "reviewed",
  "answer",
  "cause",
] as const;

/**
 * Two pins can turn out to be one question. Of its items, these can go:
 * those that hold nothing of the student's that another does not hold too.
 */
export function spareTwins(
  ids: readonly string[],
  { items, attempts }: MistakeRecords,
): string[] {
  const twins = items
    .filter(({ id }) => ids.includes(id))
    .sort((a, b) => (a.id < b.id ? 1 : -1));
  const spare: Item[] = [];
  for (const twin of twins) {
    const isWorkedOn =
      twin.covers.length > 0 ||
      attempts.some(({ itemId }) => itemId === twin.id);
    const kept = twins.filter(
      (other) => other !== twin && !spare.includes(other),
    );
    if (!isWorkedOn && kept.some((other) => saysAsMuch(other, twin)))
      spare.push(twin);
  }
  return spare.map(({ id }) => id);
}

function saysAsMuch(item: Item, as: Item): boolean {
  return choices.every((field) => !as[field] || as[field] === item[field]);
}
