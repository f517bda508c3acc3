import type { TFunction } from "i18next";
import type { Mistake } from "@/shared/mistakes/mistake";
import type { Cause } from "@/shared/mistakes/records";
import { type MistakeState, stateOf } from "@/shared/mistakes/state";
import { countBy } from "@/shared/mistakes/summary";
import { findSubject, findTopic } from "@/shared/syllabus/syllabus";
import type { Day } from "@/shared/time/day";

/** What the notebook can be filtered and counted by. */
export const facets = ["subjectId", "topicId", "cause", "state"] as const;
export type Facet = (typeof facets)[number];

export interface FacetValue {
  value: string;
  count: number;
}

/** The values that occur, commonest first. */
export function facetValues(
  facet: Facet,
  mistakes: readonly Mistake[],
  today: Day,
): FacetValue[] {
  const counts = countBy(mistakes, (mistake) =>
    facet === "state" ? stateOf(mistake, today) : mistake[facet],
  );
  return [...counts]
    .map(([value, count]) => ({ value, count }))
    .sort((a, b) => b.count - a.count);
}

export function facetLabel(
  facet: Facet,
  value: string,
  t: TFunction<"mistakes">,
): string {
  switch (facet) {
    case "subjectId":
      return findSubject(value)?.name ?? value;
    case "topicId":
      return findTopic(value)?.name ?? value;
    case "cause":
      return t(`causes.${value as Cause}`);
    case "state":
      return t(`states.${value as MistakeState}`);
  }
}
