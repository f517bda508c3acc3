import type { Mistake } from "@/shared/mistakes/mistake";
import type { Day } from "@/shared/time/day";

export const mistakeStates = [
  "due",
  "learning",
  "mastered",
  "reviewed",
] as const;
export type MistakeState = (typeof mistakeStates)[number];

type Standing = Pick<Mistake, "reviewed" | "due" | "lastSeen">;

export function stateOf({ reviewed, due }: Standing, today: Day): MistakeState {
  if (reviewed) return "reviewed";
  if (due === null) return "mastered";
  return due <= today ? "due" : "learning";
}

/** Longest unseen first: one right answer masters those, so a backlog drains fastest this way. */
export function dueQueue<Item extends Standing>(
  mistakes: readonly Item[],
  today: Day,
): Item[] {
  return mistakes
    .filter((mistake) => stateOf(mistake, today) === "due")
    .sort((a, b) => Date.parse(a.lastSeen) - Date.parse(b.lastSeen));
}
