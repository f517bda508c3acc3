import type { Mistake } from "@/shared/mistakes/mistake";
import type { Day } from "@/shared/time/day";

/** What Home, Topics and the mentor need. It does not depend on today, so a saved one stays true. */
export interface MistakeSummary {
  /** Open questions, by the day they come back. */
  dueByDay: Record<Day, number>;
  /** Questions, by the day they were last solved. */
  solvedByDay: Record<Day, number>;
  openByTopic: Record<string, number>;
}

export function summarize(mistakes: readonly Mistake[]): MistakeSummary {
  const open = mistakes.filter(
    ({ reviewed, due }) => !reviewed && due !== null,
  );
  return {
    dueByDay: Object.fromEntries(countBy(open, ({ due }) => due)),
    solvedByDay: Object.fromEntries(
      countBy(mistakes, ({ attempts }) => attempts.at(-1)?.day ?? null),
    ),
    openByTopic: Object.fromEntries(countBy(open, ({ topicId }) => topicId)),
  };
}

/** Leaves out those whose key is null. */
export function countBy<Key>(
  mistakes: readonly Mistake[],
  keyOf: (mistake: Mistake) => Key | null,
): Map<Key, number> {
  const counts = new Map<Key, number>();
  for (const mistake of mistakes) {
    const key = keyOf(mistake);
    if (key !== null) counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return counts;
}

export function addSummaries(parts: readonly MistakeSummary[]): MistakeSummary {
  const total = (field: keyof MistakeSummary): Record<string, number> => {
    const counts = new Map<string, number>();
    for (const [key, count] of parts.flatMap((part) =>
      Object.entries(part[field]),
    )) {
      counts.set(key, (counts.get(key) ?? 0) + count);
    }
    return Object.fromEntries(counts);
  };
  return {
    dueByDay: total("dueByDay"),
    solvedByDay: total("solvedByDay"),
    openByTopic: total("openByTopic"),
  };
}
